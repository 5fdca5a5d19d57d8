import { commonStrings } from './common';
import { errorStrings } from './errors';

const { formatMemoryCount, formatPhotoCount } = commonStrings;

const UNEXPECTED = {
  summary: 'something went wrong',
  advice: 'Your memories are safe on this device. Sync will try again shortly.',
};

const SERVER_ERROR = {
  summary: 'your cloud had a problem',
  advice: 'Your cloud couldn’t finish a request. Try again in a few minutes.',
};

export const syncStrings = {
  cloudSync: 'Cloud sync',
  cloudAccount: 'Cloud account',
  iCloud: 'iCloud',
  notConnected: 'Not connected',
  syncNow: 'Sync now',
  turnOn: 'Turn on sync',
  progressLabel: 'Sync progress',
  formatUploadProgress: (count: number): string => `${formatMemoryCount(count)} left to upload`,
  formatDownloadProgress: (count: number): string => `${formatPhotoCount(count)} left to download`,
  formatLastSynced: (day: string, time: string): string => `Last synced ${day} at ${time}`,

  states: {
    off: { summary: 'Off', advice: 'Nothing is sent or received, and nothing has been deleted.' },
    syncing: { summary: 'Syncing', advice: 'You can carry on using the app in the meantime.' },
    upToDate: {
      summary: 'Up to date',
      advice: 'This device and your cloud match.',
    },
  },
  formatUnavailable: (summary: string): string => `Unavailable – ${summary}`,
  failures: {
    offline: {
      summary: 'offline',
      advice: 'This device is offline. Sync carries on when you’re connected again.',
    },
    noAccount: {
      summary: 'no cloud account',
      advice:
        'Sign in to iCloud and turn on iCloud Drive in this device’s settings, or use your own cloud.',
    },
    quotaFull: {
      summary: 'Cloud storage full',
      advice:
        'New changes wait safely on this device. Make some room in your cloud; sync tries again every hour.',
    },
    wrongPassword: {
      summary: 'password not accepted',
      advice: 'That user name or password wasn’t accepted. Check them and try again.',
    },
    unreachable: {
      summary: 'can’t reach your cloud',
      advice: 'Nothing answered at that address. Check it, and that the server is switched on.',
    },
    untrustedCertificate: {
      summary: 'connection not secure',
      advice:
        'This device doesn’t trust the server’s security certificate. Use the address that the certificate was issued for, or renew it.',
    },
    redirected: {
      summary: 'your cloud has moved',
      advice:
        'That address leads on to a different server, so your password wasn’t passed along. Enter the server’s own address.',
    },
    notWebDav: {
      summary: 'no cloud at that address',
      advice:
        'That address doesn’t lead to cloud storage. Look for the WebDAV address in your provider’s settings.',
    },
    forbidden: {
      summary: 'access refused',
      advice:
        'This account isn’t allowed to save files there. Add a folder that you can write to at the end of the address, such as /home.',
    },
    serverBusy: {
      summary: 'your cloud is busy',
      advice: 'Your cloud is busy or being maintained. Try again in a few minutes.',
    },
    diskFull: {
      summary: 'this device is full',
      advice: `${errorStrings.diskFull}. Make some room, and the rest of your photos will arrive.`,
    },
    updateRequired: {
      summary: 'update the app',
      advice:
        'Another device syncs with a newer version of Keepsake Archive. Update this one to carry on.',
    },
    unknownCloud: {
      summary: 'your memories aren’t in this cloud',
      advice:
        'This device has synced before, but this cloud holds none of its memories. It may have been emptied, or belong to someone else.',
    },
    serverError: SERVER_ERROR,
    notFound: SERVER_ERROR,
    cancelled: UNEXPECTED,
    unexpected: UNEXPECTED,
  },
  itemFailures: {
    corruptSnapshot: (path: string) => ({
      summary: 'a file in your cloud is damaged',
      advice: `Everything else keeps syncing. Once all your devices have synced, you can remove ${path} from your cloud.`,
    }),
    uploadFailed: (title: string) => ({
      summary: `“${title}” couldn’t be uploaded`,
      advice: 'Everything else keeps syncing, and this memory will be tried again.',
    }),
    downloadFailed: (title: string) => ({
      summary: `a photo of “${title}” hasn’t arrived`,
      advice:
        'Everything else keeps syncing. To send it again, turn Cloud sync off and on again on a device that has the photo.',
    }),
    systemError: (description: string) => ({ summary: description, advice: UNEXPECTED.advice }),
  },

  unknownCloud: {
    title: 'Sync with this cloud?',
    consequence:
      'Syncing uploads your whole archive there, and adds anything it holds to this device.',
    confirm: 'Sync with this cloud',
  },

  account: {
    useOwnCloud: 'Use your own cloud instead',
    providerNames: 'Nextcloud, Synology or other WebDAV',
    formatConnectedAs: (userName: string): string => `Connected as ${userName}`,
    footnote:
      'Your archive goes to this cloud and nowhere else. Sync also copies deletions, so keep a backup too.',
    reconnect: 'Connect again',
    disconnect: 'Disconnect',
    disconnectTitle: 'Disconnect this cloud?',
    disconnectMessage:
      'Nothing is deleted, here or in your cloud. The password is removed from this device.',
    useICloud: 'Use iCloud instead',
  },

  form: {
    title: 'Your own cloud',
    introduction:
      'Sync through Nextcloud, Synology, Koofr or any WebDAV account. Your archive goes there and nowhere else.',
    address: 'Address',
    addressPlaceholder: 'cloud.example.com',
    userName: 'User name',
    password: 'App password',
    passwordHint: 'You can usually create one in your cloud account’s security settings.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    connect: 'Connect',
    connecting: 'Connecting…',
    addressRequired: 'Enter your cloud’s address.',
    addressInvalid: 'That doesn’t look like a web address. Try something like cloud.example.com.',
    addressInsecure:
      'Use an address that starts with https://, so that your password and photos stay private.',
    userNameRequired: 'Enter your user name.',
    passwordRequired: 'Enter your app password.',
    tooLong: 'That’s too long. Check what was pasted here.',
    offline: 'This device is offline. Connect to the internet and try again.',
    discardTitle: 'Leave without connecting?',
    discardMessage: 'What you’ve typed won’t be kept.',
    discard: 'Leave',
  },
};

const ENVIRONMENT_OPTIONS = {
  archive: process.env.EXPO_PUBLIC_ARCHIVE,
  cloud: process.env.EXPO_PUBLIC_CLOUD,
  codec: process.env.EXPO_PUBLIC_CODEC,
  database: process.env.EXPO_PUBLIC_DATABASE,
  disk: process.env.EXPO_PUBLIC_DISK,
  photoAccess: process.env.EXPO_PUBLIC_PHOTO_ACCESS,
  recognition: process.env.EXPO_PUBLIC_RECOGNITION,
};

// Read at launch, because navigation rewrites the address.
const urlOptions = new URLSearchParams(globalThis.location?.search);

export function getDevOption(name: keyof typeof ENVIRONMENT_OPTIONS): string | undefined {
  return urlOptions.get(name) ?? ENVIRONMENT_OPTIONS[name];
}

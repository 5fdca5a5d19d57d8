import { useState, type ReactNode } from 'react';

import { MontageSpeedSheet } from '@/features/montage';
import { APPEARANCES } from '@/lib/settings/settingsStore';
import { useServices } from '@/lib/services/ServicesContext';
import { useSaveSettings, useSetting } from '@/lib/settings/useSetting';
import { ListRow } from '@/shared/components/ListRow';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { montageStrings } from '@/shared/strings/montage';
import { settingsStrings } from '@/shared/strings/settings';

export function ViewingRows(): ReactNode {
  const { getCurrentTime } = useServices();
  const saveSettings = useSaveSettings();
  const appearance = useSetting('appearance');
  const montageSeconds = useSetting('montageSeconds');
  const montageSecondsUpdatedAt = useSetting('montageSecondsUpdatedAt');
  const [visibleSheet, setVisibleSheet] = useState<'speed' | 'appearance' | null>(null);

  function saveMontageSeconds(seconds: number): void {
    saveSettings({
      montageSeconds: seconds,
      montageSecondsUpdatedAt: Math.max(getCurrentTime(), montageSecondsUpdatedAt + 1),
    });
  }

  return (
    <>
      <ListRow
        title={montageStrings.speed}
        value={montageStrings.formatSeconds(montageSeconds)}
        hasChevron
        onPress={() => setVisibleSheet('speed')}
      />
      <ListRow
        title={settingsStrings.appearance}
        value={settingsStrings.appearances[appearance]}
        hasChevron
        onPress={() => setVisibleSheet('appearance')}
      />
      <MontageSpeedSheet
        visible={visibleSheet === 'speed'}
        seconds={montageSeconds}
        onChange={saveMontageSeconds}
        onClose={() => setVisibleSheet(null)}
      />
      <OptionSheet
        visible={visibleSheet === 'appearance'}
        title={settingsStrings.appearance}
        options={APPEARANCES.map((option) => ({
          label: settingsStrings.appearances[option],
          isSelected: option === appearance,
          onPress: () => saveSettings({ appearance: option }),
        }))}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}

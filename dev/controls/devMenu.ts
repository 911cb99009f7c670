import { registerDevMenuItems } from 'expo-dev-client';

import type { StoreLoader } from '@/store/storeLoader';
import { handleAppOpen } from '@/store/thunks/lifecycleThunks';

import type { DevControl } from './DevControl';

export function registerDevMenu(controls: readonly DevControl[], loadStore: StoreLoader): void {
  async function selectValue(control: DevControl, value: string): Promise<void> {
    await control.applyValue(value);
    await (await loadStore()).dispatch(handleAppOpen());
  }

  void registerDevMenuItems(
    controls.flatMap(control =>
      control.values.map(value => ({
        name: `${control.name}: ${value}`,
        shouldCollapse: true,
        callback: () => void selectValue(control, value),
      }))
    )
  );
}

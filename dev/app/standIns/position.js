import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { TextButton } from '@askaround/frontend/src/components/Button';
import { devicePosition } from '@askaround/frontend/src/services/devicePosition';

const KEY = 'dev.position';
const DEMO_CITY = { lat: 6.6018, lng: 3.3515, accuracyM: 10 };

const usesDevice = async () => (await AsyncStorage.getItem(KEY)) === 'device';

function SourceSwitch({ onChange }) {
  const [onDevice, setOnDevice] = useState(false);
  useEffect(() => {
    usesDevice().then(setOnDevice);
  }, []);

  async function toggle() {
    await AsyncStorage.setItem(KEY, onDevice ? 'demo' : 'device');
    setOnDevice(!onDevice);
    onChange();
  }

  return (
    <TextButton
      label={onDevice ? 'Dev: return to the demo city' : 'Dev: use this device’s position'}
      onPress={toggle}
    />
  );
}

/** Puts the buyer in the demo city until they switch to the device's own position. */
export const positionStandIn = {
  locate: async (options) =>
    (await usesDevice()) ? devicePosition.locate(options) : { fix: DEMO_CITY },
  lastKnown: async () => ((await usesDevice()) ? devicePosition.lastKnown() : DEMO_CITY),
  watch(onFix) {
    const started = usesDevice().then((device) => (device ? devicePosition.watch(onFix) : null));
    return () => {
      started.then((stop) => stop?.());
    };
  },
  Control: SourceSwitch,
};

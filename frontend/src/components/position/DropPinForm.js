import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '../Button';
import { PinPicker } from '../map/PinPicker';

/** The content of a tall sheet that places a pin and calls `onConfirm(point)`. */
export function DropPinForm({ initialPin, onConfirm }) {
  const { t } = useTranslation();
  const [pin, setPin] = useState(initialPin);
  return (
    <>
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ScrollView keyboardShouldPersistTaps="handled">
          <PinPicker value={pin} onChange={setPin} />
        </ScrollView>
      </GestureHandlerRootView>
      <Button label={t('places.usePin')} disabled={!pin} onPress={() => onConfirm(pin)} />
    </>
  );
}

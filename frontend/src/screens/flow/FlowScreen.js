import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { HeaderBand } from '../../components/Header';
import { Row } from '../../components/Layout';
import { MovedNotice } from '../../components/position/MovedNotice';
import { PositionBar } from '../../components/position/PositionBar';
import { PositionNeeded } from '../../components/position/PositionNeeded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { usePosition } from '../../hooks/usePosition';
import { Feed } from './Feed';

export function FlowScreen() {
  const { t } = useTranslation();
  // Each run is a feed of its own, which starts at page one and at the first card.
  const [run, setRun] = useState(0);
  const restart = () => setRun(run + 1);
  const position = usePosition(run);
  const { origin } = position;

  const header = (
    <HeaderBand>
      <Row gap="lg">
        <Text variant="title" tone="onBrand" role="heading">
          {t('common.tabs.Flow')}
        </Text>
        <Row grow spread gap="none">
          <PositionBar />
          <IconButton
            icon="refresh"
            tone="onBrand"
            label={t('flow.refresh')}
            onPress={restart}
            style={styles.refresh}
          />
        </Row>
      </Row>
    </HeaderBand>
  );
  return (
    <Screen header={header} scroll={false} avoidsKeyboard={false}>
      <View style={styles.notice}>
        <MovedNotice position={position} />
      </View>
      {origin ? (
        <Feed
          key={`${run} ${origin.lat} ${origin.lng}`}
          origin={origin}
          run={run}
          onRestart={restart}
        />
      ) : (
        <PositionNeeded />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { top: space.sm, paddingHorizontal: space.md },
  refresh: { marginRight: -space.sm },
});

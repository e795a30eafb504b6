import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useLocate } from '../../hooks/useLocate';
import { deviceReported } from '../../store/positionSlice';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { PositionSheet } from './PositionSheet';

/** In place of a list that has nothing to measure from. Says why, and asks for a town. */
export function PositionNeeded() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const problem = useSelector(({ position }) => position.problem);
  const locate = useLocate((report) => dispatch(deviceReported(report)));
  const [isChoosing, setChoosing] = useState(false);

  const remedy =
    problem === 'blocked'
      ? { label: t('places.openSettings'), onPress: () => Linking.openSettings() }
      : { label: t('places.useMine'), busy: locate.busy, onPress: locate.start };

  return (
    <>
      <EmptyState
        icon="location"
        title={t(problem ? `places.problems.${problem}.title` : 'places.from.locating')}
        text={t(problem ? `places.problems.${problem}.text` : 'places.private')}
      >
        <Button icon="search" label={t('places.chooseTown')} onPress={() => setChoosing(true)} />
        {problem && <Button kind="secondary" {...remedy} />}
      </EmptyState>
      {isChoosing && <PositionSheet autoFocus onClose={() => setChoosing(false)} />}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Notice } from '../Notice';

/** Why the device gave no position. Draws nothing without a problem. */
export function PositionProblem({ problem }) {
  const { t } = useTranslation();
  if (!problem) return null;
  const settings = { label: t('places.openSettings'), onPress: () => Linking.openSettings() };
  return (
    <Notice
      role="alert"
      tint="gold"
      text={`${t(`places.problems.${problem}.title`)}. ${t(`places.problems.${problem}.text`)}`}
      action={problem === 'blocked' && settings}
    />
  );
}

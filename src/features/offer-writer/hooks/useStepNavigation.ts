import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { getAdjacentStep, type StepName } from '../steps';

interface Position {
  stepName: StepName;
  /** Whether the agent came here from Review, and so goes straight back to it. */
  isEditing: boolean;
  targetField: string | null;
}

export function useStepNavigation(getInitialStepName: () => StepName) {
  const [initialStepName] = useState(getInitialStepName);
  const [position, setPosition] = useState<Position>({
    stepName: initialStepName,
    isEditing: false,
    targetField: null,
  });
  const { stepName, isEditing } = position;
  const previousStepName = isEditing ? 'review' : getAdjacentStep(stepName, -1);
  const nextStepName = isEditing ? 'review' : getAdjacentStep(stepName, 1);

  const openStep = useCallback((name: StepName) => {
    Keyboard.dismiss();
    setPosition({ stepName: name, isEditing: false, targetField: null });
  }, []);
  const editStep = (name: StepName, field?: string) =>
    setPosition({ stepName: name, isEditing: true, targetField: field ?? null });

  // Android's back button returns to the previous step, and closes the writer from the one it opened on.
  const isFirstStep = stepName === initialStepName && !isEditing;
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !previousStepName || isFirstStep) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        openStep(previousStepName);
        return true;
      });
      return () => subscription.remove();
    }, [openStep, previousStepName, isFirstStep]),
  );

  return { ...position, previousStepName, nextStepName, openStep, editStep };
}

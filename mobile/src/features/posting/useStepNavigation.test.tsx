import { Stack, useLocalSearchParams } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { BackHandler, Button, Platform } from 'react-native';

import { NO_ANSWERS } from './drafts/draft';
import { beginDraft } from './drafts/store';
import { useStepNavigation } from './useStepNavigation';

const draft = beginDraft('one', NO_ANSWERS);

function Step() {
  const { step } = useLocalSearchParams();
  const { back, forward } = useStepNavigation(draft, step);
  return (
    <>
      <Button title={`before ${step}`} onPress={back} />
      <Button title={`after ${step}`} onPress={forward} />
    </>
  );
}

test('Back goes one step, even in a resumed draft whose earlier steps were never opened', () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const goBackFrom = (step) =>
    Platform.OS === 'android'
      ? act(() => void [...listeners].reverse().some((listener) => listener()))
      : fireEvent.press(screen.getByText(`before ${step}`));
  renderRouter(
    { 'post/_layout': () => <Stack />, 'post/[step]': Step },
    { initialUrl: '/post/photos?draft=one' },
  );

  fireEvent.press(screen.getByText(/after photos/i));
  expect(screen).toHavePathname('/post/description');
  goBackFrom('description');
  expect(screen).toHavePathname('/post/photos');
  goBackFrom('photos');
  expect(screen).toHavePathname('/post/facts');
});

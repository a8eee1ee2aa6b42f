import {
  router,
  useFocusEffect,
  useLocalSearchParams,
  useNavigation,
  type Href,
} from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { STEPS, type Draft, type Step } from './drafts/draft';
import { reachStep } from './drafts/store';

/** `detour` marks a step opened from the preview, which it then returns to. */
export function stepHref(draftId: string, step: Step, detour?: 'change' | 'fix'): Href {
  return `/post/${step}?draft=${draftId}${detour ? `&detour=${detour}` : ''}`;
}

/** Leaves the form, from however deep in its steps. */
export function useExit(): () => void {
  const form = useNavigation().getParent();
  return useCallback(() => (form?.canGoBack() ? form.goBack() : router.replace('/')), [form]);
}

/** Puts the success screen in place of all the steps, so that Back leaves the form. */
export function useShowPublished(): (listingId: string) => void {
  const navigation = useNavigation();
  return (listing) =>
    // With the stack's own key kept, the browser's history is wound back as well.
    navigation.dispatch((state) => ({
      type: 'RESET',
      payload: {
        ...state,
        index: 0,
        routes: [{ key: `done-${listing}`, name: 'done', params: { listing } }],
      },
    }));
}

interface StepNavigation {
  detour?: string;
  /** Absent where nothing but the exit lies behind. */
  back?: () => void;
  forward: () => void;
}

/** Each step is a screen of its own, so that the browser's Back, Android's and the iOS swipe all go one step. */
export function useStepNavigation({ id, published }: Draft, step: Step): StepNavigation {
  const { detour } = useLocalSearchParams<{ detour?: string }>();
  const navigation = useNavigation();
  const earlier = published ? undefined : STEPS[STEPS.indexOf(step) - 1];
  const behind = detour ? 'preview' : earlier;

  // After a reload, or in a resumed draft, the steps behind this one were never opened.
  const back = useCallback(() => {
    if (navigation.getState()?.index) router.back();
    else if (behind) router.replace(stepHref(id, behind));
  }, [navigation, behind, id]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !behind) return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        back();
        return true;
      });
      return () => listener.remove();
    }, [back, behind]),
  );

  const forward = (): void => {
    if (!navigation.isFocused()) return;
    if (detour) return back();
    const next = STEPS[STEPS.indexOf(step) + 1] ?? 'preview';
    reachStep(id, next);
    router.push(stepHref(id, next));
  };
  return { detour, back: behind && back, forward };
}

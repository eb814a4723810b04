import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playAnswerHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

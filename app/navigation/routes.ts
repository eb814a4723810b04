import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PracticeConfig } from '../../domain/practiceConfig';
import type { QuizPlan } from '../../domain/quizPlan';
import type { Statistics } from '../../domain/statistics';

export type TabParams = {
  Home: undefined;
  Practice: undefined;
  Statistics: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Quiz: QuizPlan;
  LevelResult: { levelNumber: number; sessionStatistics: Statistics; isNewBest: boolean };
  PracticeSummary: { config: PracticeConfig; sessionStatistics: Statistics };
  Guide: undefined;
  Settings: undefined;
  About: undefined;
};

export type RouteProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends StackParams {}
  }
}

import { RunAnalysisScreen } from '../screens/training/RunAnalysisScreen';
import { RunGeneratorScreen } from '../screens/training/RunGeneratorScreen';
import { SessionEditorScreen } from '../screens/training/SessionEditorScreen';
import { TrainingScreen } from '../screens/training/TrainingScreen';

export const trainingRoutes = {
  Training: TrainingScreen,
  SessionEditor: SessionEditorScreen,
  RunGenerator: RunGeneratorScreen,
  RunAnalysis: RunAnalysisScreen,
};

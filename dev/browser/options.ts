import type {Fault} from '../previewControls';
import type {Scenario} from '../protocol';

const parameters = new URLSearchParams(location.search);

/** The page's query parameters, which docs/development.md lists. */
export const options = {
  profileName: parameters.get('profile'),
  scenario: (parameters.get('scenario') === 'empty' ? 'empty' : 'demo') satisfies Scenario,
  isCameraDenied: parameters.get('camera') === 'denied',
  shareOutcome: parameters.get('share') === 'unknown' ? 'unknown' : 'completed',
  hasInsets: parameters.get('insets') === 'true',
  fontScale: Number(parameters.get('fontScale') ?? 1),
  areControlsHidden: parameters.get('controls') === 'hidden',
  clockOffsetMilliseconds: Number(parameters.get('clockOffset')),
  faults: JSON.parse(parameters.get('faults') ?? '[]') as Fault[],
} as const;

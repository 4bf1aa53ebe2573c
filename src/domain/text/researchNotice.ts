export const RESEARCH_USE_NOTICE =
  'Dyeline is for research and education, not for diagnosis. Confirm results against the ' +
  'original traces and your lab’s validated workflow.';

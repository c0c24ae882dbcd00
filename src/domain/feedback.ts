/** The publisher replaces this reserved address before a release. */
export const FEEDBACK_ADDRESS = 'feedback@fivebar.example';

export function createFeedbackUrl(subject: string): string {
  return `mailto:${FEEDBACK_ADDRESS}?subject=${encodeURIComponent(subject)}`;
}

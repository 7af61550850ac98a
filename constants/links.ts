export const FEEDBACK_URL = process.env.EXPO_PUBLIC_FEEDBACK_URL ?? 'https://example.org/feedback';

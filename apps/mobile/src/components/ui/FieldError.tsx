import { AppText } from './AppText';

export function FieldError({ text }: { text: string | undefined }) {
  if (!text) return null;
  return (
    <AppText variant="chip" color="red" role="alert" aria-live="polite">
      {text}
    </AppText>
  );
}

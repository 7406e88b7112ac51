import { AppText } from './AppText';

type SubtitleProps = { text: string | null | undefined; numberOfLines?: number };

/** The secondary line that accompanies a title. It renders nothing if `text` is empty. */
export function Subtitle({ text, numberOfLines }: SubtitleProps) {
  return text ? (
    <AppText variant="secondary" color="textSecondary" numberOfLines={numberOfLines}>
      {text}
    </AppText>
  ) : null;
}

import type { ReviewContext } from '../../features/review/reviewSchema';
import { useReviewPreview } from '../../features/review/useReviewPreview';
import { DosePreview } from '../doses/DosePreview';

type ReviewForecastProps = { context: ReviewContext };

/** Appears as soon as the dose and the stock are valid. */
export function ReviewForecast({ context }: ReviewForecastProps) {
  const preview = useReviewPreview(context);
  return preview && <DosePreview summary={preview} today={context.today} />;
}

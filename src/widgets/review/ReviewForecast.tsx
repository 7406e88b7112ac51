import type { ReviewContext } from '../../features/review/reviewSchema';
import { useReviewPreview } from '../../features/review/useReviewPreview';
import { ForecastLine } from '../medication/ForecastLine';

type ReviewForecastProps = { context: ReviewContext };

/** Appears as soon as the dose and the stock are valid. */
export function ReviewForecast({ context }: ReviewForecastProps) {
  const preview = useReviewPreview(context);
  return preview && <ForecastLine summary={preview} today={context.today} dateKind="reorder" />;
}

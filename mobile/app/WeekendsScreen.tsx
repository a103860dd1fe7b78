import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { WeekendsHome } from '@/components/weekends/WeekendsHome';
import { useAppState } from '@/store/hooks';
import { lazyScreen } from './lazyScreen';

const PeopleReview = lazyScreen('PeopleReviewScreen');

export default function WeekendsScreen(): ReactElement | null {
  // When the app reopens on a weekend this screen lies beneath it, and drawing it would hold Next up back.
  const isFocused = useIsFocused();
  const [wasSeen, setWasSeen] = useState(isFocused);
  if (isFocused && !wasSeen) setWasSeen(true);
  const awaitsReview = useAppState(({ session }) => Boolean(session.account?.team.awaitsReview));
  const [isReviewing, setReviewing] = useState(awaitsReview);
  if (awaitsReview && !isReviewing) setReviewing(true);
  if (isReviewing) return <PeopleReview onDone={() => setReviewing(false)} />;
  return wasSeen ? <WeekendsHome /> : null;
}

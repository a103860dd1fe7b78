import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { WeekendsHome } from '@/components/weekends/WeekendsHome';

export default function WeekendsScreen(): ReactElement | null {
  // When the app reopens on a weekend this screen lies beneath it, and drawing it would hold Next up back.
  const isFocused = useIsFocused();
  const [wasSeen, setWasSeen] = useState(isFocused);
  if (isFocused && !wasSeen) setWasSeen(true);
  return wasSeen ? <WeekendsHome /> : null;
}

import { useContext, useEffect, useState } from 'react';
import { LayerIdContext } from './DialogHost';

/**
 * A drawer gets its owner's new value one render late. A native control would put the old one back meanwhile, which
 * moves the cursor and ends a word being composed. So it keeps what was entered until the owner has had its say.
 */
export function useEcho<Value>(value: Value): [shown: Value, echo: (entered: Value) => void] {
  const isInDrawer = useContext(LayerIdContext) !== '';
  const [echoed, setEchoed] = useState<{ entered: Value; over: Value } | null>(null);
  if (echoed && echoed.over !== value) setEchoed(null);
  useEffect(() => {
    if (!echoed) return undefined;
    const refusal = setTimeout(setEchoed, 0, null);
    return () => clearTimeout(refusal);
  }, [echoed]);
  return [
    echoed ? echoed.entered : value,
    (entered) => {
      if (isInDrawer && value !== undefined) setEchoed({ entered, over: value });
    },
  ];
}

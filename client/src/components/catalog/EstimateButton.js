import { useEffect, useRef, useState } from 'react';
import { foodFromItem } from '../../../../core/own-foods/from-meal.js';
import { useAccount } from '../../hooks/account';
import { estimateWords } from '../../store/estimates';
import { Button } from '../common/Button';
import { FieldError } from '../common/TextField';

async function estimateOneFood(account, words) {
  const items = await estimateWords(account, words);
  if (items.length > 1) throw new Error('That reads as several foods. Estimate one at a time.');
  if (!items[0] || items[0].kcal === null)
    throw new Error('No estimate for that. Create it with your own values.');
  return foodFromItem(items[0]);
}

/** Estimates `words` as a new food, still unsaved. Key it by them, so that a late answer is dropped. */
export function EstimateButton({ words, onEstimated }) {
  const account = useAccount();
  const [{ isBusy, problem }, setState] = useState({});
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);
  const estimate = () => {
    setState({ isBusy: true });
    estimateOneFood(account, words).then(
      (food) => isShown.current && onEstimated(food),
      ({ message }) => setState({ problem: message }),
    );
  };
  return (
    <>
      <Button kind="dashed" icon="sparkles" label={`Estimate “${words}”`} busy={isBusy} onPress={estimate} />
      <FieldError>{problem}</FieldError>
    </>
  );
}

import { useInterval, useSet } from '@mantine/hooks';
import { useState } from 'react';
import * as api from '../services/api/wire.js';
import { useDeskMutation, usePagedList } from './deskQueries.js';
import { useWithdrawStory } from './stories.js';

const REFETCH_INTERVAL_MS = 10_000;

export function useWireItems() {
  const query = usePagedList(['wire'], api.fetchWireItems);
  const refetchItems = () => query.refetch({ cancelRefetch: false });
  useInterval(refetchItems, REFETCH_INTERVAL_MS, { autoInvoke: true });
  return query;
}

export const useWireAcceptance = () => useDeskMutation(api.acceptWireItem);

/** The selection follows an item's id, so arriving items never change what a key acts on. */
function useSelection(items) {
  const [selectedId, setSelectedId] = useState();
  const selectedItem = items.find((item) => item.id === selectedId) ?? items[0];
  if (selectedItem?.id !== selectedId) setSelectedId(selectedItem?.id);
  const getAdjacentItem = (offset) => items[items.indexOf(selectedItem) + offset];
  const selectItem = (item) => item && setSelectedId(item.id);
  return { selectedItem, selectItem, getAdjacentItem };
}

/** A decision selects the next item at once. If the server refuses it, the item returns. */
export function useWireTriage(loadedItems) {
  const decidedIds = useSet();
  const items = loadedItems.filter((item) => !decidedIds.has(item.id));
  const { selectedItem, selectItem, getAdjacentItem } = useSelection(items);
  const [lastDecision, setLastDecision] = useState(null);
  const acceptance = useWireAcceptance();
  const dismissal = useDeskMutation(api.dismissWireItem);
  const restoration = useDeskMutation(api.restoreWireItem);
  const withdrawal = useWithdrawStory();

  /** Resolves to whether the server accepted the decision. */
  async function applyDecision(kind, request) {
    const item = selectedItem;
    selectItem(getAdjacentItem(1) ?? getAdjacentItem(-1));
    decidedIds.add(item.id);
    setLastDecision({ kind, item, request });
    try {
      await request;
      return true;
    } catch {
      decidedIds.delete(item.id);
      setLastDecision({ kind: 'failed', item });
      return false;
    }
  }

  async function undoDecision() {
    const { kind, item, request } = lastDecision;
    setLastDecision(null);
    try {
      const story = await request;
      if (kind === 'published') {
        await withdrawal.mutateAsync(story.id);
        return;
      }
      await restoration.mutateAsync(item.id);
      decidedIds.delete(item.id);
      selectItem(item);
    } catch {
      setLastDecision((newerDecision) => newerDecision ?? lastDecision);
    }
  }

  return {
    items,
    selectedItem,
    selectItem,
    moveSelection: (offset) => selectItem(getAdjacentItem(offset)),
    lastDecision,
    undoDecision,
    publishItem: (body) =>
      applyDecision('published', acceptance.mutateAsync({ ...body, id: selectedItem.id })),
    dismissItem: () => applyDecision('dismissed', dismissal.mutateAsync(selectedItem.id)),
  };
}

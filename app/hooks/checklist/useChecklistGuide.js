import { useEffect, useMemo, useRef } from 'react';

import { selectDrafts } from '../../redux/draftsSlice';
import { isDone, outlineOf, owesReading, stillToAnswer } from '../../services/checklist/draftView';
import useReducedMotion from '../common/useReducedMotion';
import useRuntime from '../common/useRuntime';

const MARGIN = 8;

/**
 * Keeps the item that needs the driver next in the middle of the screen. It holds no state, so it never causes a
 * render. The list gives it `setScroller`, `setContent` and `onLayout`, and each row its `setRow`.
 */
export default function useChecklistGuide() {
  const { checklist, store } = useRuntime();
  const still = useReducedMotion();
  const list = useRef({ rows: new Map(), scroller: null, content: null, height: 0, wanted: null });

  const guide = useMemo(() => {
    // Measured when needed: rows above grow as faults are added, and the web reports no change of position.
    function reveal(itemId, animated = !still) {
      requestAnimationFrame(() => {
        const { rows, scroller, content, height } = list.current;
        rows.get(itemId)?.measureLayout(content, (_x, top, _width, rowHeight) => {
          scroller.scrollTo({ y: Math.max(top - Math.max((height - rowHeight) / 2, MARGIN), 0), animated });
        });
      });
    }

    function showSection(section, wanted = null) {
      list.current.wanted = wanted;
      checklist.showSection(section);
    }

    return {
      showSection,
      setScroller: (scroller) => void (list.current.scroller = scroller),
      setContent: (content) => void (list.current.content = content),
      onLayout: (event) => void (list.current.height = event.nativeEvent.layout.height),

      setRow(itemId, row) {
        if (!row) return void list.current.rows.delete(itemId);
        list.current.rows.set(itemId, row);
        if (list.current.wanted !== itemId) return;
        list.current.wanted = null;
        reveal(itemId, false);
      },

      /** Shows an item, in whichever section it is. */
      goTo({ id, sectionIndex }) {
        if (list.current.rows.has(id)) reveal(id);
        else showSection(sectionIndex, id);
      },

      /**
       * After an answer: the next unanswered item below it, else a required one that was skipped above. It stays on an
       * item that lacks a photo, a reading, or an answer to one of its `knownFaults`.
       */
      moveOnFrom(item, knownFaults = []) {
        const { draft } = selectDrafts(store.getState());
        if (!draft) return;
        const { faults } = draft.answers[item.id] ?? {};
        const isSkipped = (known) => faults && !faults.some((fault) => fault.repeat_of === known.id);
        const isWhole = isDone(draft, item) && !owesReading(item, draft.answers[item.id]);
        if (!isWhole || knownFaults.some(isSkipped)) return reveal(item.id);
        const { items } = outlineOf(draft.units).sections[draft.section];
        const below = items.slice(items.findIndex(({ id }) => id === item.id) + 1).find((next) => !isDone(draft, next));
        const above = () => stillToAnswer(draft).find(({ sectionIndex }) => sectionIndex === draft.section);
        reveal((below ?? above() ?? item).id);
      },
    };
  }, [checklist, store, still]);

  // A resumed check opens where it was left.
  useEffect(() => {
    const { draft } = selectDrafts(store.getState());
    const items = draft ? outlineOf(draft.units).sections[draft.section].items : [];
    const next = items.find((item) => !isDone(draft, item));
    if (next && next !== items[0]) guide.goTo(next);
  }, [guide, store]);

  return guide;
}

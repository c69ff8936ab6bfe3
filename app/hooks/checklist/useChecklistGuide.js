import { isAnswered } from '@prestart/domain';
import { useEffect, useMemo, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { selectDrafts } from '../../redux/draftsSlice';
import useRuntime from '../common/useRuntime';

const MARGIN = 8;

/**
 * Keeps the item that needs the driver next in the middle of the screen. It holds no state, so it never causes a
 * render. The list gives it `setScroller`, `setContent` and `onLayout`, and each row its `setRow`.
 */
export default function useChecklistGuide(sections) {
  const { checklist, store } = useRuntime();
  const still = useReducedMotion();
  const list = useRef({ rows: new Map(), scroller: null, content: null, height: 0, wanted: null });

  const guide = useMemo(() => {
    const draft = () => selectDrafts(store.getState()).draft;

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
      checklist.change({ section });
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
      goTo(item) {
        const section = sections.findIndex(({ name }) => name === item.section);
        if (list.current.rows.has(item.id)) reveal(item.id);
        else showSection(section, item.id);
      },

      /** After an answer: the next unanswered item below it, else a required one that was skipped above. */
      moveOnFrom(item) {
        if (!draft()) return;
        const { answers, section } = draft();
        const { items } = sections[section];
        const isOpen = ({ id }) => !isAnswered(answers[id]);
        const below = items.slice(items.indexOf(item) + 1).find(isOpen);
        reveal((below ?? items.find((other) => other.required && isOpen(other)) ?? item).id);
      },
    };
  }, [checklist, store, sections, still]);

  // A resumed check opens where it was left.
  useEffect(() => {
    const { answers, section } = selectDrafts(store.getState()).draft;
    const { items } = sections[section];
    const next = items.find(({ id }) => !isAnswered(answers[id]));
    if (next && next !== items[0]) guide.goTo(next);
  }, [guide, sections, store]);

  return guide;
}

import { useEffect, useMemo, useState } from 'react';
import { useStores } from '../../contexts/stores';
import { useSelect } from '../../hooks/useSelect';
import { oldestFirst, threadRows } from '../../rules/conversation';
import type { ChatMessage } from '../../rules/records/chat';
import type { CollectionView } from '../../stores/storage/collection';

const PAGE = 20;

/** Whole months, back to one before the last that is shown: an hour of chat may begin in it. */
function readBack(view: CollectionView<ChatMessage>, wanted: number) {
  let messages: ChatMessage[] = [];
  for (const period of view.periods) {
    if (!view.isLoaded(period)) return { messages, unread: period };
    const hadEnough = messages.length > wanted;
    messages = messages.concat(view.inPeriod(period));
    if (hadEnough) break;
  }
  return { messages, unread: undefined };
}

/** The end of the conversation, a page at a time, so that years of it cost no more than a week. */
export function useThread() {
  const { records, chat, activity } = useStores();
  const view = useSelect(records.chat);
  const [wanted, setWanted] = useState(PAGE);
  const { messages, unread } = useMemo(() => readBack(view, wanted), [view, wanted]);
  const rows = useMemo(() => threadRows(oldestFirst(messages)).slice(-wanted), [messages, wanted]);

  const lastOwn = rows.filter(({ message }) => message.role === 'user').at(-1)?.message;
  const urgentId = useSelect(chat.crisisMarks, (marks) => lastOwn && marks.get(lastOwn.id)?.id);

  useEffect(() => {
    if (unread) records.chat.load(unread).catch(activity.report);
  }, [unread, records, activity]);

  return {
    rows,
    /** The user's latest message, if it got the crisis card. */
    urgentId,
    loading: unread !== undefined && rows.length === 0,
    showEarlier: messages.length > wanted ? () => setWanted(wanted + PAGE) : undefined,
  };
}

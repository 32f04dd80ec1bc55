import { setStringAsync } from 'expo-clipboard';
import { useStores } from '../contexts/stores';
import { quoteAsText } from '../rules/dailyQuote';
import { Refusal } from '../rules/errors';
import { shareText } from '../services/shareText';
import { useAction } from './useAction';

type Quoted = Parameters<typeof quoteAsText>[0];

export function useQuoteSharing() {
  const { notices } = useStores();

  async function copy(quote: Quoted, confirmation = 'Copied') {
    if (!(await setStringAsync(quoteAsText(quote))))
      throw new Refusal('The quote could not be copied.');
    notices.show(confirmation);
  }

  async function share(quote: Quoted) {
    if (!(await shareText(quoteAsText(quote))))
      await copy(quote, 'Copied, ready to paste and share');
  }

  return { copy: useAction((quote: Quoted) => copy(quote)).run, share: useAction(share).run };
}

import { addExchange, EMPTY_CHAT_PAGE } from '../logic/chatHistory';

const EXCHANGE = { threadId: 'thread', message: { id: 'message' }, reply: { id: 'reply' } };

it('puts the reply first, since pages are newest first', () => {
  const [page] = addExchange([EMPTY_CHAT_PAGE], EXCHANGE);

  expect(page.messages).toEqual([EXCHANGE.reply, EXCHANGE.message]);
});

it('does not add an exchange that a refetch has already loaded', () => {
  const pages = addExchange([EMPTY_CHAT_PAGE], EXCHANGE);

  expect(addExchange(pages, EXCHANGE)).toBe(pages);
});

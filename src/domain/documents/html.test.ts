import { html } from './html';

it('escapes markup and quotes in a value', () => {
  expect(html`${'<b title="x">\'&'}`.source).toBe('&#60;b title=&#34;x&#34;&#62;&#39;&#38;');
});

it('escapes a nested template only once', () => {
  expect(html`${[html`<b>${'&'}</b>`, '&']}`.source).toBe('<b>&#38;</b>&#38;');
});

it('omits absent values and keeps zero', () => {
  expect(html`${[null, undefined, false, 0]}`.source).toBe('0');
});

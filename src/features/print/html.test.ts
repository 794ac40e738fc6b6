import { html } from './html';

test('escapes the characters that could end an element or an attribute', () => {
  expect(html`<b>${`<i a="1" b='2'>&`}</b>`.markup).toBe(
    '<b>&#60;i a=&#34;1&#34; b=&#39;2&#39;&#62;&#38;</b>',
  );
});

test('does not escape nested markup again', () => {
  const names = ['A & B', 'રોશન'].map(name => html`<i>${name}</i>`);

  expect(html`<b>${names}</b>`.markup).toBe('<b><i>A &#38; B</i><i>રોશન</i></b>');
});

test('omits absent values, but not zero', () => {
  expect(html`${null}${undefined}${false}${0}`.markup).toBe('0');
});

/** Record names that would break an export which did not treat them as plain text. */
export const UNUSUAL_NAMES = {
  markup: '</style></title><script>alert("x")</script> & <img src=x>',
  formula: '=HYPERLINK("a","b")',
  slashes: '../plate 1\\A01/27F?#%',
  newlines: 'first\r\n>second\n@third\u2028fourth',
  emoji: 'clone 🧬 №7 é',
};

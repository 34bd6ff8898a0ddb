import { fitName } from './fitName.js';

const fitToWidth = (name, width) =>
  fitName(name, { width, fontSize: 15, minFontSize: 11, maxLineCount: 2 });

test('leaves a name that fits on one line', () => {
  expect(fitToWidth('Ana Duarte', 120)).toEqual({ text: 'Ana Duarte', fontSize: 15, lineCount: 1 });
});

test('wraps between words before it shrinks', () => {
  expect(fitToWidth('Charlotte Edwards', 100)).toMatchObject({ fontSize: 15, lineCount: 2 });
});

test('shrinks a word that is wider than the line', () => {
  expect(fitToWidth('Christopher', 75)).toMatchObject({ text: 'Christopher', fontSize: 12.5 });
});

test('shortens a word that is too wide at the smallest size', () => {
  expect(fitToWidth('Al Wolfeschlegelsteinhausen', 75).text).toBe('Al Wolfeschle…');
});

import {fitFontSize, fitText, measureText, wrapText} from './textLayout';

describe('wrapText', () => {
  it('breaks at spaces', () => {
    const maxWidth = measureText('Nasi Ayam', 1);

    expect(wrapText('Nasi Ayam Geprek', 1, maxWidth).lines).toEqual(['Nasi Ayam', 'Geprek']);
  });

  it('breaks inside a word that exceeds the width', () => {
    expect(wrapText('0123456789', 1, 2.4).lines).toEqual(['0123', '4567', '89']);
  });

  it('never splits a surrogate pair', () => {
    expect(wrapText('🍩🍩🍩', 1, 2).lines).toEqual(['🍩', '🍩', '🍩']);
  });

  it('treats tabs and line breaks as spaces', () => {
    expect(wrapText(' Es\t\nTeh ', 1, 100).lines).toEqual(['Es Teh']);
  });
});

describe('fitText', () => {
  const box = {width: 40, height: 12};

  it('keeps the font size of text that fits', () => {
    expect(fitText('Ahmad', 4, box).fontSize).toBe(4);
  });

  it('shrinks long text into the box without dropping a character', () => {
    const block = fitText('W'.repeat(80), 4, box);

    expect(block.height).toBeLessThanOrEqual(box.height);
    expect(block.lines.join('')).toBe('W'.repeat(80));
  });
});

describe('fitFontSize', () => {
  it('shrinks a line to the width', () => {
    const fontSize = fitFontSize('Rp999,999,999', 10, 30);

    expect(measureText('Rp999,999,999', fontSize)).toBeCloseTo(30);
  });

  it('does not enlarge a short line', () => {
    expect(fitFontSize('Rp0', 10, 300)).toBe(10);
  });
});

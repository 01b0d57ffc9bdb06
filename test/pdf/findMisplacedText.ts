import type {PdfPage} from './readPdf';

/** Returns the text runs that leave the paper or collide with another run on their line. */
export function findMisplacedText({width, height, textRuns}: PdfPage): string[] {
  return textRuns
    .filter(
      run =>
        run.left < 0 ||
        run.right > width ||
        run.baseline > height ||
        textRuns.some(
          other =>
            Math.abs(other.baseline - run.baseline) < 1 &&
            other.left > run.left &&
            other.left < run.right - 0.1,
        ),
    )
    .map(run => run.text);
}

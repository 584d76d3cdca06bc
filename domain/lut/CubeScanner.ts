import {CubeError} from './cubeLut';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const NUMBER_SIGN = 0x23;
const MINUS = 0x2d;
const FULL_STOP = 0x2e;
const DIGIT_0 = 0x30;
const DIGIT_9 = 0x39;
const UPPER_A = 0x41;
const UPPER_Z = 0x5a;
const LOWER_A = 0x61;
const LOWER_Z = 0x7a;
const NO_BREAK_SPACE = 0xa0;
const BYTE_ORDER_MARK = 0xfeff;

/** A double holds every integer of this many digits exactly. */
const MAX_EXACT_DIGITS = 15;
const POWERS_OF_TEN = Array.from(
  {length: MAX_EXACT_DIGITS + 1},
  (_, exponent) => Number(`1e${exponent}`),
);
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
/** How older Windows tools print NaN and infinity, such as `-1.#IND00`. The `#` does not start a comment. */
const WINDOWS_NON_FINITE_SUFFIX = /^#(IND|INF|QNAN|SNAN)\d*/;
const MAX_QUOTED_LENGTH = 32;

/** Whether `code` is whitespace, a line break or a control character. */
function isSeparator(code: number): boolean {
  return code <= SPACE || code === NO_BREAK_SPACE || code === BYTE_ORDER_MARK;
}

/**
 * Reads the tokens of a .cube file line by line. It works on character codes,
 * because splitting a 65³ table would allocate more than a million strings.
 */
export class CubeScanner {
  private readonly text: string;
  offset = 0;
  lineNumber = 1;

  constructor(text: string) {
    this.text = text;
  }

  /** Skips whitespace, and returns whether a token comes before the line's end or comment. */
  seekToken(): boolean {
    const {text} = this;
    for (; this.offset < text.length; this.offset++) {
      const code = text.charCodeAt(this.offset);
      if (code === LINE_FEED || code === CARRIAGE_RETURN) {
        return false;
      }
      if (!isSeparator(code)) {
        return code !== NUMBER_SIGN;
      }
    }
    return false;
  }

  /** Moves past the next LF, CRLF or CR. */
  skipLine(): void {
    const {text} = this;
    while (this.offset < text.length) {
      const code = text.charCodeAt(this.offset++);
      if (
        code === LINE_FEED ||
        (code === CARRIAGE_RETURN && text.charCodeAt(this.offset) !== LINE_FEED)
      ) {
        this.lineNumber++;
        return;
      }
    }
  }

  isAtLetter(): boolean {
    const code = this.text.charCodeAt(this.offset);
    return (
      (code >= UPPER_A && code <= UPPER_Z) ||
      (code >= LOWER_A && code <= LOWER_Z)
    );
  }

  readToken(): string {
    const {text, offset: start} = this;
    for (; this.offset < text.length; this.offset++) {
      const code = text.charCodeAt(this.offset);
      if (isSeparator(code) || code === NUMBER_SIGN) {
        break;
      }
    }
    return text.slice(start, this.offset);
  }

  /** Converts a plain decimal in place, and any other token through `readNumberToken`. */
  readNumber(): number {
    const {text} = this;
    const isNegative = text.charCodeAt(this.offset) === MINUS;
    const start = isNegative ? this.offset + 1 : this.offset;
    let end = start;
    let pointOffset = -1;
    let mantissa = 0;
    let code = 0;
    for (; end < text.length; end++) {
      code = text.charCodeAt(end);
      if (code >= DIGIT_0 && code <= DIGIT_9) {
        mantissa = mantissa * 10 + (code - DIGIT_0);
      } else if (code === FULL_STOP && pointOffset < 0) {
        pointOffset = end;
      } else {
        break;
      }
    }
    const digitCount = end - start - (pointOffset < 0 ? 0 : 1);
    if (code > SPACE || digitCount === 0 || digitCount > MAX_EXACT_DIGITS) {
      return this.readNumberToken();
    }
    this.offset = end;
    const decimalCount = pointOffset < 0 ? 0 : end - pointOffset - 1;
    return (isNegative ? -mantissa : mantissa) / POWERS_OF_TEN[decimalCount]!;
  }

  createNumberError(token: string): CubeError {
    return new CubeError(
      'cube/invalidNumber',
      this.lineNumber,
      `value is ${JSON.stringify(token.slice(0, MAX_QUOTED_LENGTH))}, expected a finite decimal number`,
    );
  }

  /** Reads the rest of the line as exactly `count` numbers, into `output` from `outputIndex`. */
  readNumbers(
    subject: string,
    count: number,
    output: Float64Array,
    outputIndex: number,
  ): void {
    let actualCount = 0;
    for (; this.seekToken(); actualCount++) {
      const value = this.readNumber();
      if (actualCount < count) {
        output[outputIndex + actualCount] = value;
      }
    }
    if (actualCount !== count) {
      throw new CubeError(
        'cube/wrongValueCount',
        this.lineNumber,
        `${subject} has ${actualCount} values, expected ${count}`,
      );
    }
  }

  private readNumberToken(): number {
    const token = this.readToken();
    if (token.endsWith('.')) {
      const suffix = this.text.slice(
        this.offset,
        this.offset + MAX_QUOTED_LENGTH,
      );
      const match = WINDOWS_NON_FINITE_SUFFIX.exec(suffix);
      if (match) {
        throw this.createNumberError(token + match[0]);
      }
    }
    const value = NUMBER_PATTERN.test(token) ? Number(token) : NaN;
    if (!Number.isFinite(value)) {
      throw this.createNumberError(token);
    }
    return value;
  }
}

import { createRequire } from 'node:module'
import { buffer } from 'node:stream/consumers'
import PDFDocument from 'pdfkit'

const COLOURS = {
  text: '#111A2E',
  muted: '#566178',
  primary: '#1A4BC4',
  primaryTint: '#E7EEFE',
  panel: '#F5F7FB',
  rule: '#E1E6EF',
  warning: '#835000',
  warningTint: '#FFEFCF',
} as const

/** The type area of an A4 page, in points. */
const LEFT = 56
const TOP = 52
const BOTTOM = 778
export const WIDTH = 483

export interface TextStyle {
  size?: number
  strong?: boolean
  colour?: keyof typeof COLOURS
  /** From the left edge of the type area. */
  x?: number
  /** Below the current line. */
  y?: number
  width?: number
  align?: 'left' | 'right'
  /** What does not fit is cut off with an ellipsis. */
  maxLines?: number
}

const { resolve } = createRequire(import.meta.url)
const FONTS = {
  regular: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  strong: resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
}
const LINE_GAP = 1.5

/** A4 pages that are filled from the top down. */
export class Sheet {
  private readonly pdf: PDFKit.PDFDocument
  private top = TOP

  constructor(title: string, language: string) {
    this.pdf = new PDFDocument({
      size: 'A4',
      margin: 0,
      bufferPages: true,
      font: FONTS.regular,
      lang: language,
      displayTitle: true,
      info: { Title: title, Creator: 'Mietfluss' },
    })
  }

  /** Starts a new page unless this much fits, and says whether it did. */
  makeRoom(height: number): boolean {
    const full = this.top + height > BOTTOM
    if (full) {
      this.pdf.addPage()
      this.top = TOP
    }
    return full
  }

  moveDown(height: number): void {
    this.top += height
  }

  private use({ size = 9, strong, colour = 'text', x = 0, width = WIDTH - x, align, maxLines }: TextStyle): PDFKit.Mixins.TextOptions {
    this.pdf.font(strong ? FONTS.strong : FONTS.regular).fontSize(size).fillColor(COLOURS[colour])
    const cut = maxLines ? { height: (maxLines + 0.5) * (this.pdf.currentLineHeight() + LINE_GAP), ellipsis: true } : {}
    // Only figures are set flush right, and they line up.
    return { width, align, lineGap: LINE_GAP, features: align === 'right' ? ['tnum'] : undefined, ...cut }
  }

  heightOf(text: string, style: TextStyle): number {
    const height = this.pdf.heightOfString(text, this.use({ ...style, maxLines: undefined }))
    return Math.min(height, (style.maxLines ?? Infinity) * (this.pdf.currentLineHeight() + LINE_GAP))
  }

  write(text: string, style: TextStyle = {}): void {
    this.pdf.text(text, LEFT + (style.x ?? 0), this.top + (style.y ?? 0), this.use(style))
  }

  panel(colour: keyof typeof COLOURS, height: number, x = 0, width = WIDTH): void {
    this.pdf.roundedRect(LEFT + x, this.top, width, height, 5).fill(COLOURS[colour])
  }

  rule(): void {
    this.pdf.moveTo(LEFT, this.top).lineTo(LEFT + WIDTH, this.top).lineWidth(0.5).stroke(COLOURS.rule)
  }

  logo(size: number): void {
    const pdf = this.pdf.save().translate(LEFT, this.top).scale(size / 1024)
    pdf.roundedRect(0, 0, 1024, 1024, 230).fill(COLOURS.primary).lineWidth(80).lineCap('round').lineJoin('round')
    pdf.path('M248 584V400l132-132 132 132 132-132 132 132v184M512 400v184').stroke('#FFFFFF')
    pdf.path('M248 732c88-56 176-56 264 0s176 56 264 0').stroke('#86D5F7').restore()
  }

  /** Writes each page's footer, now that their number is known, and answers the file. */
  finish(footer: (number: number, count: number) => void): Promise<Buffer> {
    const { count } = this.pdf.bufferedPageRange()
    this.top = BOTTOM + 18
    for (let index = 0; index < count; index += 1) {
      this.pdf.switchToPage(index)
      footer(index + 1, count)
    }
    this.pdf.end()
    return buffer(this.pdf)
  }
}

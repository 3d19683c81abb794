import { buffer } from 'node:stream/consumers'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'
import { memoised } from '@mietfluss/core/collections'
import PDFDocument from 'pdfkit'
import { createLayoutCacheLimit } from './layoutCacheLimit'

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

/** The content area of an A4 page, in points. */
const LEFT = 56
const TOP = 52
const BOTTOM = 778
export const WIDTH = 483
const FOOTER_TOP = BOTTOM + 18
const LINE_GAP = 1.5

export interface TextStyle {
  size?: number
  strong?: boolean
  /** Digits of equal width. The tabular fonts contain only the characters of a formatted amount. */
  tabular?: boolean
  colour?: keyof typeof COLOURS
  /** The offset from the left edge of the content area. */
  x?: number
  /** The offset from the top of the block. */
  y?: number
  width?: number
  align?: 'left' | 'right'
  /** Longer text is truncated with an ellipsis. */
  maxLines?: number
}

interface MeasuredText {
  /** In NFC, because the fonts have no table that positions combining accents. */
  composedText: string
  /** The width at a font size of 1. */
  unitWidth: number
  features: PDFKit.Mixins.TextOptions['features']
}

interface PreparedText {
  composedText: string
  /** The style's width less the width of the unwrapped text. Negative if the text needs more than one line. */
  freeWidth: number
  lineHeight: number
  options: PDFKit.Mixins.TextOptions
}

interface Block {
  top: number
  draw: () => void
}

/** Written by `scripts/buildReportFonts.ts`. The build copies the directory next to the bundle. */
const FONT_DIRECTORY = fileURLToPath(new URL('fonts/', import.meta.url))
const FONTS = {
  text: { regular: `${FONT_DIRECTORY}Inter-Regular.ttf`, strong: `${FONT_DIRECTORY}Inter-SemiBold.ttf` },
  tabular: { regular: `${FONT_DIRECTORY}InterTabular-Regular.ttf`, strong: `${FONT_DIRECTORY}InterTabular-SemiBold.ttf` },
}

/**
 * Writes A4 pages in two passes, so that the footers know the page count although PDFKit holds only one page at a time.
 * First `addBlock` positions blocks from the top down, then `render` runs their callbacks, which call the `draw` methods.
 */
export class PdfWriter {
  private readonly pdf: PDFKit.PDFDocument
  private readonly mayCacheLayout = createLayoutCacheLimit()
  private readonly getTextMeasurer = memoised((fontFile: string) => memoised((text: string) => this.measureText(text, fontFile)))
  private readonly pages: Block[][] = [[]]
  private cursorY = TOP

  constructor(title: string, language: string) {
    this.pdf = new PDFDocument({
      size: 'A4',
      margin: 0,
      autoFirstPage: false,
      font: FONTS.text.regular,
      lang: language,
      displayTitle: true,
      info: { Title: title, Creator: 'Mietfluss' },
    })
  }

  /** Starts a new page unless `height` fits below the cursor, and returns whether it did. */
  breakPageIfNeeded(height: number): boolean {
    const isFull = this.cursorY + height > BOTTOM
    if (isFull) {
      this.pages.push([])
      this.cursorY = TOP
    }
    return isFull
  }

  moveDown(height: number): void {
    this.cursorY += height
  }

  measureHeight(text: string, style: TextStyle): number {
    if (text === '') {
      return 0
    }
    const { composedText, freeWidth, lineHeight, options } = this.prepareText(text, style)
    return freeWidth >= 0 ? lineHeight : Math.min(this.pdf.heightOfString(composedText, options), (style.maxLines ?? Infinity) * lineHeight)
  }

  /** Reserves `height` at the cursor for what `draw` draws later. */
  addBlock(height: number, draw: () => void): void {
    this.pages.at(-1)?.push({ top: this.cursorY, draw })
    this.moveDown(height)
  }

  drawText(text: string, style: TextStyle = {}): void {
    if (text === '') {
      return
    }
    const { colour = 'text', x = 0, y = 0, align, maxLines } = style
    const { composedText, freeWidth, lineHeight, options } = this.prepareText(text, style)
    this.pdf.fillColor(COLOURS[colour])
    if (freeWidth >= 0) {
      // Without a `width`, PDFKit skips its line breaking algorithm.
      this.pdf.text(composedText, LEFT + x + (align === 'right' ? freeWidth : 0), this.cursorY + y, { features: options.features, lineBreak: false })
    } else {
      const truncation = maxLines ? { height: (maxLines + 0.5) * lineHeight, ellipsis: true } : {}
      this.pdf.text(composedText, LEFT + x, this.cursorY + y, { ...options, ...truncation })
    }
  }

  drawPanel(colour: keyof typeof COLOURS, height: number, x = 0, width = WIDTH): void {
    this.pdf.roundedRect(LEFT + x, this.cursorY, width, height, 5).fill(COLOURS[colour])
  }

  drawRule(y: number): void {
    this.pdf.moveTo(LEFT, this.cursorY + y).lineTo(LEFT + WIDTH, this.cursorY + y).lineWidth(0.5).stroke(COLOURS.rule)
  }

  drawLogo(size: number): void {
    const pdf = this.pdf.save().translate(LEFT, this.cursorY).scale(size / 1024)
    pdf.roundedRect(0, 0, 1024, 1024, 230).fill(COLOURS.primary).lineWidth(80).lineCap('round').lineJoin('round')
    pdf.path('M248 584V400l132-132 132 132 132-132 132 132v184M512 400v184').stroke('#FFFFFF')
    pdf.path('M248 732c88-56 176-56 264 0s176 56 264 0').stroke('#86D5F7').restore()
  }

  /** Draws each page's blocks and footer, and returns the file. */
  async render(drawFooter: (pageNumber: number, pageCount: number) => void): Promise<Buffer> {
    for (const [index, blocks] of this.pages.entries()) {
      const footer = { top: FOOTER_TOP, draw: () => drawFooter(index + 1, this.pages.length) }
      this.pdf.addPage()
      for (const { top, draw } of [...blocks, footer]) {
        this.cursorY = top
        draw()
      }
      // Node releases the previous page's deflate stream only when the event loop runs.
      await yieldToEventLoop()
    }
    this.pdf.end()
    return buffer(this.pdf)
  }

  private measureText(text: string, fontFile: string): MeasuredText {
    const composedText = text.normalize()
    // Any `features` value bypasses the layout cache, and the empty array selects the default features.
    const features = this.mayCacheLayout(composedText) ? undefined : []
    return { composedText, unitWidth: this.pdf.font(fontFile, 1).widthOfString(composedText, { features }), features }
  }

  /** Selects the font of `style` and measures `text` in it. */
  private prepareText(text: string, { size = 9, strong, tabular, x = 0, width = WIDTH - x, align }: TextStyle): PreparedText {
    const fontFile = FONTS[tabular ? 'tabular' : 'text'][strong ? 'strong' : 'regular']
    const { composedText, unitWidth, features } = this.getTextMeasurer(fontFile)(text)
    this.pdf.font(fontFile, size)
    const options = { width, align, features, lineGap: LINE_GAP }
    const freeWidth = width - unitWidth * size
    return { composedText, freeWidth, lineHeight: this.pdf.currentLineHeight() + LINE_GAP, options }
  }
}

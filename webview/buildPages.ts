import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

interface BuildOptions {
  townDirectory: string;
  outputDirectory: string;
}

interface Page {
  /** The directory under `webview/`, and the name of the HTML file. */
  name: string;
  title: string;
  /** Paths of the files that `readEmbeddedFile` finds by base name. */
  embeddedPaths: string[];
}

const PDFJS_DIRECTORY = path.dirname(
  require.resolve('pdfjs-dist/package.json'),
);

/** Builds `map.html` and `viewer.html`, each a single self-contained file. */
export async function buildPages({
  townDirectory,
  outputDirectory,
}: BuildOptions): Promise<void> {
  const pages: Page[] = [
    {
      name: 'map',
      title: 'Map',
      embeddedPaths: [
        path.join(townDirectory, 'town.json'),
        path.join(townDirectory, 'basemap.pmtiles'),
      ],
    },
    {
      name: 'viewer',
      title: 'Document viewer',
      embeddedPaths: [
        // Without its CMap, text in a non-embedded CJK font silently disappears.
        ...(await listPdfjsFiles('cmaps', /\.bcmap$/)),
        ...(await listPdfjsFiles('standard_fonts', /^Foxit(Symbol|Dingbats)/)),
        // Scanned maps use the JBIG2 and JPEG 2000 image formats.
        ...(await listPdfjsFiles('wasm', /^(jbig2|openjpeg)\.wasm$/)),
      ],
    },
  ];

  await mkdir(outputDirectory, { recursive: true });
  for (const page of pages) {
    const outputPath = path.join(outputDirectory, `${page.name}.html`);
    await writeFile(outputPath, await renderHtml(page));
  }
}

async function listPdfjsFiles(directoryName: string, pattern: RegExp) {
  const directory = path.join(PDFJS_DIRECTORY, directoryName);
  const fileNames = await readdir(directory);
  return fileNames
    .filter(fileName => pattern.test(fileName))
    .map(fileName => path.join(directory, fileName));
}

async function renderHtml({ name, title, embeddedPaths }: Page) {
  const { script, styles } = await bundlePage(name);
  const embeddedFiles = await Promise.all(embeddedPaths.map(embedFile));

  return `<!doctype html>
<html lang="ja">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createPolicy(script, styles)}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${styles}</style>
<body>
${embeddedFiles.join('\n')}
<script>${script}</script>
</body>
</html>
`;
}

async function embedFile(filePath: string) {
  const base64 = await readFile(filePath, 'base64');
  return `<script type="text/plain" id="file:${path.basename(filePath)}">${base64}</script>`;
}

/** Allows the page's own script and styles, and no network request. */
function createPolicy(script: string, styles: string) {
  return [
    "default-src 'none'",
    `script-src '${computeHash(script)}' 'wasm-unsafe-eval'`,
    `style-src '${computeHash(styles)}'`,
    'img-src blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

function computeHash(source: string) {
  return `sha256-${createHash('sha256').update(source).digest('base64')}`;
}

/** Bundles a page as a classic script, because modules fail on `file://`. */
async function bundlePage(name: string) {
  const { build } = await import('vite');
  const result = await build({
    configFile: false,
    logLevel: 'warn',
    // pdf.js reads `import.meta.url` only to locate files, which are embedded here.
    define: { 'import.meta.url': '""' },
    build: {
      write: false,
      target: ['chrome87', 'safari15'],
      lib: {
        entry: path.join(__dirname, name, 'main.ts'),
        formats: ['iife'],
        name,
      },
    },
  });

  const files = [result]
    .flat()
    .flatMap(bundle => ('output' in bundle ? bundle.output : []));
  const script = files.find(file => file.type === 'chunk');
  const styles = files.find(file => file.type === 'asset');
  if (!script || !styles) {
    throw new Error(`page "${name}" produced no script or no style sheet`);
  }
  return { script: script.code, styles: styles.source.toString() };
}

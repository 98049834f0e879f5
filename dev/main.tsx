import { createRoot } from 'react-dom/client';
import { FONT_URLS } from './assetUrls';
import { Preview } from './Preview';
import './preview.css';
import { createPreviewSetup } from './previewSetup';

async function loadFonts() {
  const fontFaces = Object.entries(FONT_URLS).map(
    ([family, url]) => new FontFace(family, `url(${url})`),
  );
  await Promise.all(fontFaces.map(fontFace => fontFace.load()));
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
}

const root = createRoot(document.getElementById('root') ?? document.body);

loadFonts()
  .then(() =>
    root.render(
      <Preview
        setup={createPreviewSetup(new URLSearchParams(location.search))}
      />,
    ),
  )
  .catch((error: Error) =>
    root.render(<p className="error">{error.message}</p>),
  );

/* The colour properties are generated from the app's palettes by src/pages/asset-bundler.ts. */
@import '@fontsource-variable/inter/wght.css';
@import './base.css';
@import './cover.css';
@import './invite.css';
@import './album.css';
@import './viewer.css';
@import './wall.css';
@import './card.css';

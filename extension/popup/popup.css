/* applyTheme.ts sets the custom properties from the app's theme. */

@font-face {
  font-family: PlaypenSans-SemiBold;
  src: url("PlaypenSans_600SemiBold.ttf");
}

@font-face {
  font-family: SpaceGrotesk-Medium;
  src: url("SpaceGrotesk_500Medium.ttf");
}

@font-face {
  font-family: SpaceGrotesk-Bold;
  src: url("SpaceGrotesk_700Bold.ttf");
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  color-scheme: light dark;
  background: var(--color-page);
}

body {
  width: 480px;
  margin: auto;
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: anywhere;
}

body:has(.panel) {
  width: 760px;
}

body.settings-page {
  max-width: 100%;
}

main,
.details {
  display: flex;
  flex-direction: column;
}

main {
  gap: var(--space-sm);
  padding: var(--space-xs) var(--space-lg) var(--space-lg);
}

header {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: var(--control-height);
  font: var(--font-script);
}

header img {
  width: 48px;
  height: 48px;
}

header button {
  margin-inline: auto calc(-1 * var(--space-sm));
}

h1 {
  font: var(--font-heading);
  font-size: 28px;
  line-height: 38px;
  outline: none;
}

h1.success {
  color: var(--color-success);
}

h1.success::before {
  content: "";
  display: inline-block;
  width: 12px;
  height: 24px;
  margin-inline: var(--space-xs) var(--space-md);
  border: solid;
  border-width: 0 4px 4px 0;
  border-radius: 2px;
  rotate: 40deg;
}

h2 {
  font: var(--font-bodyBold);
}

.panel,
.card {
  display: flex;
  align-items: center;
  gap: var(--space-xs) var(--space-md);
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--color-hairline);
  border-radius: var(--radius-control);
  background: var(--color-card);
}

.panel {
  flex-wrap: wrap;
}

.panel .details {
  flex: 1 1 280px;
}

.panel .actions {
  flex: 0 1 270px;
}

.card {
  padding: var(--space-sm);
  border-radius: var(--radius-card);
}

.card img {
  flex: none;
  width: 128px;
  height: 128px;
  border-radius: var(--radius-control);
  background: var(--color-band);
  object-fit: cover;
}

.details {
  align-items: flex-start;
  gap: var(--space-xxs);
}

.drawing {
  align-self: center;
  width: 144px;
  height: 144px;
}

.muted {
  color: var(--color-textMuted);
  font: var(--font-small);
}

.badge,
.banner {
  padding: var(--space-sm);
  border-radius: var(--radius-control);
  background: var(--color-warningSurface);
  color: var(--color-warning);
}

.badge {
  padding-block: var(--space-xxxs);
  border-radius: var(--radius-pill);
  font: var(--font-small);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
}

.actions:empty {
  display: none;
}

.actions button {
  flex-grow: 1;
}

button {
  min-height: var(--control-height);
  padding: var(--space-xs) var(--space-sm);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-control);
  background: var(--color-card);
  color: inherit;
  font: var(--font-bodyBold);
  cursor: pointer;
}

button.plain {
  border-color: transparent;
  background: none;
  color: var(--color-accent);
}

button:hover {
  background: var(--color-selected);
}

button.primary {
  border-color: var(--color-accent);
  background: var(--color-accent);
  color: var(--color-onAccent);
}

button.primary:hover {
  background: var(--color-accentPressed);
}

button:focus-visible {
  outline: 3px solid var(--color-accent);
  outline-offset: 2px;
}

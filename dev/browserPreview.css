/* A phone-wide column on a desktop. The transform keeps fixed-position sheets inside it. */
@media (min-width: 600px) {
  html {
    background: light-dark(#dde1e7, #030712);
    color-scheme: light dark;
  }

  body {
    max-width: 430px;
    margin: 0 auto !important;
    transform: translateZ(0);
  }
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A phone draws no focus ring inside a text field, and no permanent scroll bars. */
input:not([type='checkbox']):focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

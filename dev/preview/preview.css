/* A phone draws no focus ring inside a text field, and no permanent scroll bars. */
input:not([type='checkbox']):focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

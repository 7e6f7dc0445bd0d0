/* A phone draws no focus ring inside a text input; the field's own border shows focus. */
input,
textarea {
  outline: none;
}

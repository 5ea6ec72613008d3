openapi: 3.0.3
info:
  title: Tallyvan API
  version: 1.2.0

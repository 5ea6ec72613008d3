openapi: 3.0.3
info:
  title: Tallyvan API
  version: 1.0.0
paths: {}

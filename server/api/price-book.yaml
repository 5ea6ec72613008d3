components:
  schemas:
    PriceBookItem:
      type: object
      additionalProperties: false
      required: [id, description, unitPriceCents, taxable, updatedAt]
      properties:
        id: { type: string, format: uuid }
        description: { $ref: '#/components/schemas/LineDescription' }
        unitPriceCents: { $ref: '#/components/schemas/UnitPriceCents' }
        taxable: { type: boolean }
        updatedAt: { type: string, format: date-time }
    PriceBookItemInput:
      type: object
      additionalProperties: false
      required: [description, unitPriceCents]
      properties:
        id: { type: string, format: uuid }
        description: { $ref: '#/components/schemas/LineDescription' }
        unitPriceCents: { $ref: '#/components/schemas/UnitPriceCents' }
        taxable: { type: boolean, description: Defaults to true. }
    PriceBookItemUpdate:
      type: object
      additionalProperties: false
      properties:
        description: { $ref: '#/components/schemas/LineDescription' }
        unitPriceCents: { $ref: '#/components/schemas/UnitPriceCents' }
        taxable: { type: boolean }

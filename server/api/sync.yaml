paths:
  /sync:
    get:
      operationId: getSyncPage
      summary: Returns the visible records that changed after a cursor. Without since, starts a full sync.
      parameters:
        - name: since
          in: query
          description: The cursor of the previous page, or an RFC 3339 timestamp.
          schema: { type: string, maxLength: 1000 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SyncServices:
      description: Which optional services the server is configured for.
      type: object
      additionalProperties: false
      required: [mail, cardGateway, assistant]
      properties:
        mail: { type: boolean }
        cardGateway: { type: boolean }
        assistant: { type: boolean }
    Tombstone:
      description: A record that was deleted or that the member may no longer see.
      type: object
      additionalProperties: false
      required: [table, id]
      properties:
        table: { type: string }
        id: { type: string, format: uuid }
    SyncPage:
      type: object
      additionalProperties: false
      required:
        [
          cursor,
          hasMore,
          requiresFullSync,
          services,
          organisation,
          members,
          clients,
          jobs,
          invoices,
          estimates,
          priceBookItems,
          unappliedPayments,
          tombstones,
        ]
      properties:
        cursor:
          { type: string, description: Empty when requiresFullSync is true. }
        hasMore: { type: boolean }
        requiresFullSync:
          {
            type: boolean,
            description: The cursor is no longer usable. Sync again without since.,
          }
        totalCount:
          {
            type: integer,
            description: An estimate of the number of paged records for showing progress. Only on the first page of a full sync.,
          }
        services: { $ref: '#/components/schemas/SyncServices' }
        organisation: { $ref: '#/components/schemas/Organisation' }
        members:
          {
            type: array,
            items: { $ref: '#/components/schemas/Member' },
            x-go-type: jsondocument.Document,
            x-go-type-import: { path: tallyvan/internal/jsondocument },
          }
        clients:
          {
            type: array,
            items: { $ref: '#/components/schemas/Client' },
            x-go-type: '[]jsondocument.Document',
            x-go-type-import: { path: tallyvan/internal/jsondocument },
          }
        jobs:
          {
            type: array,
            items: { $ref: '#/components/schemas/Job' },
            x-go-type: '[]jsondocument.Document',
            x-go-type-import: { path: tallyvan/internal/jsondocument },
          }
        invoices:
          {
            type: array,
            items: { $ref: '#/components/schemas/Invoice' },
            x-go-type: '[]jsondocument.Document',
            x-go-type-import: { path: tallyvan/internal/jsondocument },
          }
        estimates:
          {
            type: array,
            items: { $ref: '#/components/schemas/Estimate' },
            x-go-type: '[]jsondocument.Document',
            x-go-type-import: { path: tallyvan/internal/jsondocument },
          }
        priceBookItems:
          {
            type: array,
            items: { $ref: '#/components/schemas/PriceBookItem' },
            x-go-type: '[]jsondocument.Document',
            x-go-type-import: { path: tallyvan/internal/jsondocument },
          }
        unappliedPayments:
          {
            type: array,
            items: { $ref: '#/components/schemas/UnappliedPayment' },
            x-go-type: '[]jsondocument.Document',
            x-go-type-import: { path: tallyvan/internal/jsondocument },
          }
        tombstones:
          {
            type: array,
            items: { $ref: '#/components/schemas/Tombstone' },
            x-go-type: '[]jsondocument.Document',
            x-go-type-import: { path: tallyvan/internal/jsondocument },
          }

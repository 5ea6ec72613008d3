paths:
  /dashboard:
    get:
      operationId: getDashboard
      summary: Returns the figures of a range that ends today. Owners and admins only.
      parameters:
        - {
            name: range,
            in: query,
            description: Defaults to 30d.,
            schema: { $ref: '#/components/schemas/DashboardRange' },
          }
      responses:
        '200':
          description: The figures.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    DashboardRange:
      type: string
      enum: [7d, 30d, 90d, ytd]
    DashboardPeriod:
      description: The figures of the days from firstDay to lastDay in the organisation's time zone.
      type: object
      additionalProperties: false
      required:
        [
          firstDay,
          lastDay,
          revenueCents,
          invoicedCents,
          averageInvoiceCents,
          taxInvoicedCents,
          jobsCompleted,
        ]
      properties:
        firstDay: { type: string, format: date }
        lastDay: { type: string, format: date }
        revenueCents: { type: integer, format: int64 }
        invoicedCents: { type: integer, format: int64 }
        averageInvoiceCents: { type: integer, format: int64 }
        taxInvoicedCents: { type: integer, format: int64 }
        jobsCompleted: { type: integer, format: int64 }
    DashboardDay:
      type: object
      additionalProperties: false
      required: [day, revenueCents]
      properties:
        day: { type: string, format: date }
        revenueCents: { type: integer, format: int64 }
    DashboardClient:
      type: object
      additionalProperties: false
      required: [id, name, revenueCents]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        revenueCents: { type: integer, format: int64 }
    DashboardAge:
      type: object
      additionalProperties: false
      required: [bucket, invoiceCount, balanceCents]
      properties:
        bucket:
          description: Days past the due date.
          type: string
          enum: [not_due, days_1_30, days_31_60, days_61_90, days_over_90]
        invoiceCount: { type: integer, format: int64 }
        balanceCents: { type: integer, format: int64 }
    Dashboard:
      type: object
      additionalProperties: false
      required:
        [
          range,
          generatedAt,
          firstDay,
          lastDay,
          revenueCents,
          invoicedCents,
          averageInvoiceCents,
          taxInvoicedCents,
          jobsCompleted,
          outstandingCents,
          previous,
          revenueByDay,
          topClients,
          unpaidByAge,
        ]
      properties:
        range: { $ref: '#/components/schemas/DashboardRange' }
        generatedAt: { type: string, format: date-time }
        firstDay: { type: string, format: date }
        lastDay: { type: string, format: date }
        revenueCents: { type: integer, format: int64 }
        invoicedCents: { type: integer, format: int64 }
        averageInvoiceCents: { type: integer, format: int64 }
        taxInvoicedCents: { type: integer, format: int64 }
        jobsCompleted: { type: integer, format: int64 }
        outstandingCents: { type: integer, format: int64 }
        previous: { $ref: '#/components/schemas/DashboardPeriod' }
        revenueByDay:
          description: One point for every day of the range.
          type: array
          items: { $ref: '#/components/schemas/DashboardDay' }
        topClients:
          {
            type: array,
            maxItems: 5,
            items: { $ref: '#/components/schemas/DashboardClient' },
          }
        unpaidByAge:
          description: All five buckets, in order.
          type: array
          items: { $ref: '#/components/schemas/DashboardAge' }

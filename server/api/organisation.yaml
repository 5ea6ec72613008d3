paths:
  /organisation:
    get:
      operationId: getOrganisation
      summary: Returns the caller's organisation.
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organisation' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateOrganisation
      summary: Changes business details and settings.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganisationUpdate' }
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organisation' }
        default: { $ref: '#/components/responses/Error' }
  /members:
    get:
      operationId: listMembers
      summary: Lists every member by name, on one page.
      responses:
        '200':
          description: The members.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberPage' }
        default: { $ref: '#/components/responses/Error' }
  /members/{id}:
    patch:
      operationId: updateMember
      summary: Changes a member's details, role or access.
      parameters:
        - $ref: '#/components/parameters/RecordID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberUpdate' }
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Organisation:
      x-go-type: jsondocument.Document
      x-go-type-import: { path: tallyvan/internal/jsondocument }
      type: object
      additionalProperties: false
      required:
        [
          id,
          name,
          currency,
          timezone,
          country,
          defaultTaxRate,
          cardAcceptanceEnabled,
          paymentAccountId,
          address,
          phone,
          email,
          licenceNumber,
          paymentTermsDays,
          paymentInstructions,
          serviceTypes,
          overdueRemindersEnabled,
          visitRemindersEnabled,
          currencyDigits,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 200 }
        currency:
          {
            type: string,
            maxLength: 3,
            description: ISO 4217. Fixed once the organisation has an invoice or an estimate.,
          }
        timezone: { type: string, maxLength: 100, title: Time zone }
        country:
          { type: string, maxLength: 2, description: ISO 3166-1 alpha-2. }
        defaultTaxRate: { type: number, minimum: 0, maximum: 30 }
        cardAcceptanceEnabled: { type: boolean }
        paymentAccountId: { type: string, maxLength: 200, nullable: true }
        address: { type: string, maxLength: 500, nullable: true }
        phone: { type: string, maxLength: 50, nullable: true }
        email: { type: string, format: email, maxLength: 254, nullable: true }
        licenceNumber: { type: string, maxLength: 200, nullable: true }
        paymentTermsDays:
          {
            type: integer,
            format: int32,
            minimum: 0,
            maximum: 365,
            title: Payment terms,
          }
        paymentInstructions: { type: string, maxLength: 10000 }
        serviceTypes:
          {
            type: array,
            maxItems: 100,
            items: { type: string, maxLength: 200 },
          }
        overdueRemindersEnabled: { type: boolean }
        visitRemindersEnabled: { type: boolean }
        currencyDigits: { type: integer }
        updatedAt: { type: string, format: date-time }
    OrganisationUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        currency:
          {
            type: string,
            maxLength: 3,
            description: ISO 4217. Fixed once the organisation has an invoice or an estimate.,
          }
        timezone: { type: string, maxLength: 100, title: Time zone }
        country:
          { type: string, maxLength: 2, description: ISO 3166-1 alpha-2. }
        defaultTaxRate: { type: number, minimum: 0, maximum: 30 }
        cardAcceptanceEnabled: { type: boolean }
        paymentAccountId: { type: string, maxLength: 200, nullable: true }
        address: { type: string, maxLength: 500, nullable: true }
        phone: { type: string, maxLength: 50, nullable: true }
        email: { type: string, format: email, maxLength: 254, nullable: true }
        licenceNumber: { type: string, maxLength: 200, nullable: true }
        paymentTermsDays:
          {
            type: integer,
            format: int32,
            minimum: 0,
            maximum: 365,
            title: Payment terms,
          }
        paymentInstructions: { type: string, maxLength: 10000 }
        serviceTypes:
          {
            type: array,
            maxItems: 100,
            items: { type: string, maxLength: 200 },
          }
        overdueRemindersEnabled: { type: boolean }
        visitRemindersEnabled: { type: boolean }
    MemberRole:
      type: string
      enum: [owner, admin, technician]
    Member:
      x-go-type: jsondocument.Document
      x-go-type-import: { path: tallyvan/internal/jsondocument }
      type: object
      additionalProperties: false
      required:
        [
          id,
          orgId,
          authUserId,
          email,
          name,
          phone,
          role,
          tapToPayEligible,
          active,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        authUserId: { type: string, format: uuid }
        email: { type: string }
        name: { type: string, minLength: 1, maxLength: 200 }
        phone: { type: string, maxLength: 50, nullable: true }
        role: { $ref: '#/components/schemas/MemberRole' }
        tapToPayEligible: { type: boolean }
        active: { type: boolean }
        updatedAt: { type: string, format: date-time }
    MemberUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        phone: { type: string, maxLength: 50, nullable: true }
        role: { $ref: '#/components/schemas/MemberRole' }
        tapToPayEligible: { type: boolean }
        active: { type: boolean }
    MemberPage:
      x-go-type: paging.Page
      x-go-type-import: { path: tallyvan/internal/paging }
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string, nullable: true }

paths:
  /auth/login:
    post:
      operationId: login
      summary: Exchanges an email and a password for tokens.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The tokens of a new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Rotates the refresh token and issues a new access token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logout
      summary: Ends the refresh token's session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '204':
          description: The session has ended.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Credentials:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 1000 }
    RefreshTokenInput:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 200 }
    Tokens:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken, memberId, orgId]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        memberId: { type: string, format: uuid }
        orgId: { type: string, format: uuid }

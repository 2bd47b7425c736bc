openapi: 3.0.3
info:
  title: Creasebook API
  version: 1.0.0
paths:
  /auth/session:
    post:
      operationId: auth_session_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: health_retrieve
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    put:
      operationId: me_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Client error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
        5XX:
          description: Server error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    ProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 40
        role:
          $ref: '#/components/schemas/Role'
      required:
      - displayName
      - role
    ReminderLeadHours:
      enum:
      - 0
      - 1
      - 3
      - 24
      type: integer
    Role:
      enum:
      - goaltender
      - viewer
      type: string
    Session:
      type: object
      properties:
        accessToken:
          type: string
          readOnly: true
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - user
    SignInRequest:
      type: object
      properties:
        deviceSecret:
          type: string
          minLength: 1
          pattern: ^[0-9a-fA-F]{64}$
        deviceName:
          type: string
          minLength: 1
          maxLength: 60
        profile:
          $ref: '#/components/schemas/ProfileRequest'
      required:
      - deviceSecret
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        email:
          type: string
          nullable: true
          readOnly: true
        pushEnabled:
          type: boolean
        reminderLeadHours:
          $ref: '#/components/schemas/ReminderLeadHours'
        achievementAlerts:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - achievementAlerts
      - createdAt
      - displayName
      - email
      - id
      - pushEnabled
      - reminderLeadHours
      - role
    UserUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 40
        pushEnabled:
          type: boolean
        reminderLeadHours:
          $ref: '#/components/schemas/ReminderLeadHours'
        achievementAlerts:
          type: boolean
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

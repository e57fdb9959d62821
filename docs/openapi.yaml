openapi: 3.0.3
info:
  title: Feenote
  version: 0.3.1
  description: Money is an integer in the smallest unit of the firm’s currency. A
    list goes on until its `nextCursor`, which you pass as `cursor`, is null.
    See api.md for the other conventions, the error codes and the limits. Made
    by `npm run openapi`.
components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      description: The `accessToken` from `POST /auth/login` or `/auth/refresh`. It
        lasts an hour.
  schemas:
    DayInput:
      type: string
      format: date
      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
    IdInput:
      type: string
      format: uuid
      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
    TimeEntryFieldsInput:
      type: object
      properties:
        caseId:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
        date:
          $ref: "#/components/schemas/DayInput"
        description:
          default: ""
          type: string
          maxLength: 5000
        billable:
          type: boolean
        minutes:
          type: integer
          minimum: 1
          maximum: 1440
        rateOverride:
          default: null
          nullable: true
          type: integer
          minimum: 0
          maximum: 9999999999
        taskCode:
          nullable: true
          type: string
        activityCode:
          nullable: true
          type: string
      required:
        - caseId
        - date
        - billable
        - minutes
    ExpenseFieldsInput:
      type: object
      properties:
        caseId:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
        date:
          $ref: "#/components/schemas/DayInput"
        description:
          default: ""
          type: string
          maxLength: 5000
        billable:
          type: boolean
        category:
          type: string
          minLength: 1
          maxLength: 200
        unitCost:
          type: number
          minimum: 0
          exclusiveMinimum: true
          maximum: 999999999999
        quantity:
          type: number
          minimum: 0
          exclusiveMinimum: true
          maximum: 1000000
        expenseCode:
          nullable: true
          type: string
      required:
        - caseId
        - date
        - billable
        - category
        - unitCost
        - quantity
    TaskFieldsInput:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        caseId:
          default: null
          nullable: true
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
        assigneeId:
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
        dueDate:
          default: null
          nullable: true
          allOf:
            - $ref: "#/components/schemas/DayInput"
        priority:
          default: normal
          type: string
          enum:
            - low
            - normal
            - high
        done:
          default: false
          type: boolean
      required:
        - title
        - assigneeId
    EventFieldsInput:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        caseId:
          default: null
          nullable: true
          type: string
          format: uuid
          pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
        allDay:
          default: false
          type: boolean
        start:
          anyOf:
            - $ref: "#/components/schemas/DayInput"
            - type: string
              format: date-time
              pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
        end:
          anyOf:
            - $ref: "#/components/schemas/DayInput"
            - type: string
              format: date-time
              pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$
        location:
          nullable: true
          type: string
        reminderMin:
          default: null
          nullable: true
          type: integer
          minimum: 0
          maximum: 40320
      required:
        - title
        - start
        - end
    Accounting:
      type: object
      properties:
        offered:
          type: array
          items:
            type: string
            enum:
              - quickbooks
              - xero
        step:
          type: string
          enum:
            - connect
            - chooseCompany
            - setUp
            - syncing
            - reconnect
        companies:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
              name:
                type: string
            required:
              - id
              - name
            additionalProperties: false
        syncedCount:
          type: number
        waitingCount:
          type: number
        failedCount:
          type: number
        nextAttemptAt:
          nullable: true
          type: string
      required:
        - offered
        - step
        - companies
        - syncedCount
        - waitingCount
        - failedCount
        - nextAttemptAt
      additionalProperties: false
    Case:
      type: object
      properties:
        id:
          type: string
        clientId:
          type: string
        clientName:
          type: string
        title:
          type: string
        matterNo:
          type: string
        billingType:
          type: string
          enum:
            - hourly
            - flat
        status:
          type: string
          enum:
            - open
            - closed
        closedAt:
          nullable: true
          type: string
        myRate:
          nullable: true
          type: number
        clientMatterId:
          nullable: true
          type: string
        hourlyRate:
          nullable: true
          type: number
        flatFee:
          nullable: true
          type: number
        rates:
          type: array
          items:
            type: object
            properties:
              userId:
                type: string
              rate:
                type: number
            required:
              - userId
              - rate
            additionalProperties: false
        balance:
          type: number
        unbilled:
          type: object
          properties:
            timeEntryCount:
              type: number
            minutes:
              type: number
            timeAmount:
              type: number
            expenseCount:
              type: number
            expenseAmount:
              type: number
            flatFee:
              nullable: true
              type: number
            total:
              type: number
          required:
            - timeEntryCount
            - minutes
            - timeAmount
            - expenseCount
            - expenseAmount
            - flatFee
            - total
          additionalProperties: false
        createdAt:
          type: string
      required:
        - id
        - clientId
        - clientName
        - title
        - matterNo
        - billingType
        - status
        - closedAt
        - myRate
        - clientMatterId
        - hourlyRate
        - flatFee
        - rates
        - balance
        - unbilled
        - createdAt
      additionalProperties: false
    CaseBasics:
      type: object
      properties:
        id:
          type: string
        clientId:
          type: string
        clientName:
          type: string
        title:
          type: string
        matterNo:
          type: string
        billingType:
          type: string
          enum:
            - hourly
            - flat
        status:
          type: string
          enum:
            - open
            - closed
        closedAt:
          nullable: true
          type: string
        myRate:
          nullable: true
          type: number
      required:
        - id
        - clientId
        - clientName
        - title
        - matterNo
        - billingType
        - status
        - closedAt
        - myRate
      additionalProperties: false
    Client:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        code:
          type: string
        email:
          nullable: true
          type: string
        phone:
          nullable: true
          type: string
        address:
          nullable: true
          type: string
        portalEnabled:
          type: boolean
        balance:
          type: number
        createdAt:
          type: string
      required:
        - id
        - name
        - code
        - email
        - phone
        - address
        - portalEnabled
        - balance
        - createdAt
      additionalProperties: false
    ClientBasics:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        code:
          type: string
      required:
        - id
        - name
        - code
      additionalProperties: false
    Day:
      type: string
      format: date
      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
    DeletionRequest:
      type: object
      properties:
        id:
          type: string
        kind:
          type: string
          enum:
            - user
            - client
            - firm
        subjectId:
          type: string
        subjectName:
          nullable: true
          type: string
        status:
          type: string
          enum:
            - received
            - erased
            - done
            - cancelled
            - declined
        requestedAt:
          type: string
        eraseOn:
          nullable: true
          type: string
        dueOn:
          type: string
        isOverdue:
          type: boolean
      required:
        - id
        - kind
        - subjectId
        - subjectName
        - status
        - requestedAt
        - eraseOn
        - dueOn
        - isOverdue
      additionalProperties: false
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: string
      required:
        - code
        - message
      additionalProperties: false
    Event:
      type: object
      properties:
        id:
          type: string
        userId:
          type: string
        title:
          type: string
        caseId:
          nullable: true
          type: string
        allDay:
          type: boolean
        start:
          type: string
        end:
          type: string
        location:
          nullable: true
          type: string
        reminderMin:
          nullable: true
          type: number
        updatedAt:
          type: number
      required:
        - id
        - userId
        - title
        - caseId
        - allDay
        - start
        - end
        - location
        - reminderMin
        - updatedAt
      additionalProperties: false
    Expense:
      type: object
      properties:
        id:
          type: string
        caseId:
          type: string
        userId:
          type: string
        date:
          type: string
        description:
          type: string
        billable:
          type: boolean
        amount:
          type: number
        invoiceId:
          nullable: true
          type: string
        updatedAt:
          type: number
        category:
          type: string
        unitCost:
          type: number
        quantity:
          type: number
        expenseCode:
          nullable: true
          type: string
        receiptUrl:
          nullable: true
          type: string
      required:
        - id
        - caseId
        - userId
        - date
        - description
        - billable
        - amount
        - invoiceId
        - updatedAt
        - category
        - unitCost
        - quantity
        - expenseCode
        - receiptUrl
      additionalProperties: false
    Firm:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        currency:
          type: string
        timeZone:
          type: string
        billingIncrement:
          type: number
          enum:
            - 1
            - 6
            - 15
        ledesFirmId:
          nullable: true
          type: string
        address:
          nullable: true
          type: string
        phone:
          nullable: true
          type: string
        email:
          nullable: true
          type: string
        taxId:
          nullable: true
          type: string
        paymentInstructions:
          nullable: true
          type: string
        invoicePrefix:
          type: string
        nextInvoiceNo:
          type: number
        termsDays:
          type: number
        defaultTaxPct:
          type: number
      required:
        - id
        - name
        - currency
        - timeZone
        - billingIncrement
        - ledesFirmId
        - address
        - phone
        - email
        - taxId
        - paymentInstructions
        - invoicePrefix
        - nextInvoiceNo
        - termsDays
        - defaultTaxPct
      additionalProperties: false
    FirmBasics:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        currency:
          type: string
        timeZone:
          type: string
        billingIncrement:
          type: number
          enum:
            - 1
            - 6
            - 15
        ledesFirmId:
          nullable: true
          type: string
      required:
        - id
        - name
        - currency
        - timeZone
        - billingIncrement
        - ledesFirmId
      additionalProperties: false
    Integration:
      type: object
      properties:
        kind:
          type: string
          enum:
            - accounting
            - payments
        status:
          type: string
          enum:
            - disconnected
            - connected
            - error
        provider:
          nullable: true
          type: string
          enum:
            - stripe
            - quickbooks
            - xero
            - null
        accountName:
          nullable: true
          type: string
        testMode:
          type: boolean
        lastSyncAt:
          nullable: true
          type: string
        lastError:
          nullable: true
          type: string
      required:
        - kind
        - status
        - provider
        - accountName
        - testMode
        - lastSyncAt
        - lastError
      additionalProperties: false
    Invoice:
      type: object
      properties:
        id:
          type: string
        caseId:
          type: string
        caseTitle:
          type: string
        clientId:
          type: string
        clientName:
          type: string
        status:
          type: string
          enum:
            - draft
            - final
            - partially_paid
            - paid
            - void
        number:
          nullable: true
          type: string
        issueDate:
          nullable: true
          type: string
        dueDate:
          type: string
        daysOverdue:
          type: number
        lastPaymentDate:
          nullable: true
          type: string
        periodStart:
          type: string
        periodEnd:
          type: string
        subtotal:
          type: number
        discount:
          type: number
        taxPct:
          type: number
        tax:
          type: number
        total:
          type: number
        paid:
          type: number
        balance:
          type: number
        excess:
          type: number
        notes:
          type: string
        showHours:
          type: boolean
        accountingRef:
          nullable: true
          type: string
        lines:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
              kind:
                type: string
                enum:
                  - time
                  - expense
                  - flat
              sourceId:
                nullable: true
                type: string
              date:
                type: string
              description:
                type: string
              quantity:
                type: number
              minutes:
                type: number
              rate:
                type: number
              amount:
                type: number
              userId:
                nullable: true
                type: string
              timekeeper:
                nullable: true
                type: string
              category:
                nullable: true
                type: string
              taskCode:
                nullable: true
                type: string
              activityCode:
                nullable: true
                type: string
              expenseCode:
                nullable: true
                type: string
            required:
              - id
              - kind
              - sourceId
              - date
              - description
              - quantity
              - minutes
              - rate
              - amount
              - userId
              - timekeeper
              - category
              - taskCode
              - activityCode
              - expenseCode
            additionalProperties: false
        payments:
          type: array
          items:
            $ref: "#/components/schemas/Payment"
        sendings:
          type: array
          items:
            $ref: "#/components/schemas/Sending"
        timeEntryIds:
          type: array
          items:
            type: string
        expenseIds:
          type: array
          items:
            type: string
      required:
        - id
        - caseId
        - caseTitle
        - clientId
        - clientName
        - status
        - number
        - issueDate
        - dueDate
        - daysOverdue
        - lastPaymentDate
        - periodStart
        - periodEnd
        - subtotal
        - discount
        - taxPct
        - tax
        - total
        - paid
        - balance
        - excess
        - notes
        - showHours
        - accountingRef
        - lines
        - payments
        - sendings
        - timeEntryIds
        - expenseIds
      additionalProperties: false
    Member:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        active:
          type: boolean
        firmId:
          type: string
        email:
          type: string
        role:
          type: string
          enum:
            - admin
            - timekeeper
        defaultRate:
          type: number
        hasJoined:
          type: boolean
        timekeeperId:
          nullable: true
          type: string
        timekeeperTitle:
          nullable: true
          type: string
      required:
        - id
        - name
        - active
        - firmId
        - email
        - role
        - defaultRate
        - hasJoined
        - timekeeperId
        - timekeeperTitle
      additionalProperties: false
    Message:
      type: object
      properties:
        id:
          type: string
        clientId:
          type: string
        sender:
          type: string
          enum:
            - firm
            - client
        userId:
          nullable: true
          type: string
        body:
          type: string
        sentAt:
          type: string
        readAt:
          nullable: true
          type: string
      required:
        - id
        - clientId
        - sender
        - userId
        - body
        - sentAt
        - readAt
      additionalProperties: false
    Payment:
      type: object
      properties:
        id:
          type: string
        invoiceId:
          type: string
        invoiceNumber:
          type: string
        clientName:
          type: string
        amount:
          type: number
        date:
          type: string
        method:
          type: string
          enum:
            - check
            - bank
            - card
            - cash
            - online
        reference:
          type: string
        origin:
          type: string
          enum:
            - manual
            - stripe
            - books
        providerId:
          nullable: true
          type: string
        reversesId:
          nullable: true
          type: string
        reversal:
          nullable: true
          type: string
          enum:
            - refund
            - dispute
            - null
        refundable:
          type: number
        dispute:
          nullable: true
          type: string
          enum:
            - open
            - won
            - lost
            - null
      required:
        - id
        - invoiceId
        - invoiceNumber
        - clientName
        - amount
        - date
        - method
        - reference
        - origin
        - providerId
        - reversesId
        - reversal
        - refundable
        - dispute
      additionalProperties: false
    Sending:
      type: object
      properties:
        id:
          type: string
        to:
          type: string
        fileNames:
          type: array
          items:
            type: string
        status:
          type: string
          enum:
            - waiting
            - sent
            - failed
        createdAt:
          type: string
        sentAt:
          nullable: true
          type: string
        reason:
          nullable: true
          type: string
      required:
        - id
        - to
        - fileNames
        - status
        - createdAt
        - sentAt
        - reason
      additionalProperties: false
    Task:
      type: object
      properties:
        id:
          type: string
        userId:
          type: string
        title:
          type: string
        caseId:
          nullable: true
          type: string
        assigneeId:
          type: string
        dueDate:
          nullable: true
          type: string
        priority:
          type: string
          enum:
            - low
            - normal
            - high
        done:
          type: boolean
        doneAt:
          nullable: true
          type: string
        updatedAt:
          type: number
      required:
        - id
        - userId
        - title
        - caseId
        - assigneeId
        - dueDate
        - priority
        - done
        - doneAt
        - updatedAt
      additionalProperties: false
    TimeEntry:
      type: object
      properties:
        id:
          type: string
        caseId:
          type: string
        userId:
          type: string
        date:
          type: string
        description:
          type: string
        billable:
          type: boolean
        amount:
          type: number
        invoiceId:
          nullable: true
          type: string
        updatedAt:
          type: number
        minutes:
          type: number
        rate:
          type: number
        rateOverride:
          nullable: true
          type: number
        taskCode:
          nullable: true
          type: string
        activityCode:
          nullable: true
          type: string
      required:
        - id
        - caseId
        - userId
        - date
        - description
        - billable
        - amount
        - invoiceId
        - updatedAt
        - minutes
        - rate
        - rateOverride
        - taskCode
        - activityCode
      additionalProperties: false
    User:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        active:
          type: boolean
        firmId:
          type: string
        email:
          type: string
        role:
          type: string
          enum:
            - admin
            - timekeeper
        defaultRate:
          type: number
      required:
        - id
        - name
        - active
        - firmId
        - email
        - role
        - defaultRate
      additionalProperties: false
paths:
  /health:
    get:
      summary: Check that the server is up
      tags:
        - Open
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                required:
                  - status
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/login:
    post:
      summary: Sign in, for an access token and a refresh token
      tags:
        - Open
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  pattern: ^[\w&'+=#-]+(\.[\w&'+=#-]+)*@([A-Za-z\d][A-Za-z\d-]*\.)+([A-Za-z]{2,}|xn--[a-z\d-]+)$
                password:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - email
                - password
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  accessToken:
                    type: string
                  refreshToken:
                    type: string
                  user:
                    $ref: "#/components/schemas/User"
                required:
                  - accessToken
                  - refreshToken
                  - user
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/refresh:
    post:
      summary: Exchange a refresh token for a new pair of tokens
      tags:
        - Open
      description: The old one works until the new one is used, so a lost reply signs
        nobody out.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                refreshToken:
                  type: string
                  maxLength: 200
              required:
                - refreshToken
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  accessToken:
                    type: string
                  refreshToken:
                    type: string
                required:
                  - accessToken
                  - refreshToken
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/logout:
    post:
      summary: End a session
      tags:
        - Open
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                refreshToken:
                  type: string
                  maxLength: 200
              required:
                - refreshToken
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /portal/origins:
    get:
      summary: List the origins that the app’s web view may load
      tags:
        - Open
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  origins:
                    type: array
                    items:
                      type: string
                required:
                  - origins
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me:
    get:
      summary: Read your own account
      tags:
        - Signed in
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
      summary: Change your profile
      tags:
        - Signed in
      description: Only an admin can change `defaultRate`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 200
                defaultRate:
                  type: integer
                  minimum: 0
                  maximum: 9999999999
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/password:
    post:
      summary: Change your password, and end your other sessions
      tags:
        - Signed in
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                currentPassword:
                  type: string
                  minLength: 1
                  maxLength: 200
                newPassword:
                  type: string
                  minLength: 10
                  maxLength: 200
              required:
                - currentPassword
                - newPassword
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/first-steps:
    get:
      summary: List the steps left before the firm’s first invoice
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  hasInvoiced:
                    type: boolean
                  steps:
                    type: array
                    items:
                      type: string
                      enum:
                        - letterhead
                        - rate
                        - colleague
                        - time
                        - invoice
                  unpricedCaseId:
                    nullable: true
                    type: string
                required:
                  - hasInvoiced
                  - steps
                  - unpricedCaseId
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users:
    get:
      summary: List or search the team
      tags:
        - Signed in
      description: A timekeeper gets and searches only colleagues’ names.
      parameters:
        - schema:
            type: string
            maxLength: 8000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            maxLength: 200
          in: query
          name: search
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      anyOf:
                        - $ref: "#/components/schemas/Member"
                        - type: object
                          properties:
                            id:
                              type: string
                            name:
                              type: string
                            active:
                              type: boolean
                          required:
                            - id
                            - name
                            - active
                          additionalProperties: false
                  nextCursor:
                    nullable: true
                    type: string
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      summary: Add a colleague, and mail them an invitation
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 200
                defaultRate:
                  type: integer
                  minimum: 0
                  maximum: 9999999999
                email:
                  type: string
                  maxLength: 254
                  pattern: ^[\w&'+=#-]+(\.[\w&'+=#-]+)*@([A-Za-z\d][A-Za-z\d-]*\.)+([A-Za-z]{2,}|xn--[a-z\d-]+)$
                role:
                  type: string
                  enum:
                    - admin
                    - timekeeper
                timekeeperId:
                  nullable: true
                  type: string
                timekeeperTitle:
                  nullable: true
                  type: string
                id:
                  allOf:
                    - $ref: "#/components/schemas/IdInput"
              required:
                - name
                - defaultRate
                - email
                - role
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}:
    get:
      summary: Read a member of the team
      tags:
        - Admins only
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
      summary: Change a member’s details or role, or deactivate them
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 200
                defaultRate:
                  type: integer
                  minimum: 0
                  maximum: 9999999999
                email:
                  type: string
                  maxLength: 254
                  pattern: ^[\w&'+=#-]+(\.[\w&'+=#-]+)*@([A-Za-z\d][A-Za-z\d-]*\.)+([A-Za-z]{2,}|xn--[a-z\d-]+)$
                role:
                  type: string
                  enum:
                    - admin
                    - timekeeper
                timekeeperId:
                  nullable: true
                  type: string
                timekeeperTitle:
                  nullable: true
                  type: string
                active:
                  type: boolean
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}/invite:
    post:
      summary: Mail another invitation
      tags:
        - Admins only
      description: With no open invitation, it is a 409 `already_joined` or `deactivated`.
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}/invite-link:
    post:
      summary: Make an invitation link to pass on yourself
      tags:
        - Admins only
      description: With no open invitation, it is a 409 `already_joined` or `deactivated`.
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  url:
                    type: string
                required:
                  - url
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm:
    get:
      summary: Read the firm’s settings or, as a timekeeper, its basics
      tags:
        - Signed in
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                anyOf:
                  - $ref: "#/components/schemas/Firm"
                  - $ref: "#/components/schemas/FirmBasics"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
      summary: Change the firm’s settings
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 200
                address:
                  nullable: true
                  type: string
                phone:
                  nullable: true
                  type: string
                email:
                  nullable: true
                  type: string
                taxId:
                  nullable: true
                  type: string
                paymentInstructions:
                  nullable: true
                  type: string
                currency:
                  type: string
                  maxLength: 3
                timeZone:
                  type: string
                  maxLength: 200
                invoicePrefix:
                  type: string
                  maxLength: 12
                nextInvoiceNo:
                  type: integer
                  minimum: 1
                  maximum: 99999999
                termsDays:
                  type: integer
                  minimum: 0
                  maximum: 365
                defaultTaxPct:
                  type: number
                  minimum: 0
                  maximum: 100
                billingIncrement:
                  type: number
                  enum:
                    - 1
                    - 6
                    - 15
                ledesFirmId:
                  nullable: true
                  type: string
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Firm"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm/numbering:
    get:
      summary: Read the next invoice number, and whether a restore left it unconfirmed
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  invoicePrefix:
                    type: string
                  nextInvoiceNo:
                    type: number
                  unconfirmedSince:
                    nullable: true
                    type: string
                required:
                  - invoicePrefix
                  - nextInvoiceNo
                  - unconfirmedSince
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      summary: Confirm the next invoice number, or a higher one
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                nextInvoiceNo:
                  type: integer
                  minimum: 1
                  maximum: 99999999
              required:
                - nextInvoiceNo
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  invoicePrefix:
                    type: string
                  nextInvoiceNo:
                    type: number
                  unconfirmedSince:
                    nullable: true
                    type: string
                required:
                  - invoicePrefix
                  - nextInvoiceNo
                  - unconfirmedSince
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm/choices:
    get:
      summary: List the currencies and time zones that a firm can have
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  currencies:
                    type: array
                    items:
                      type: object
                      properties:
                        code:
                          type: string
                        name:
                          type: string
                      required:
                        - code
                        - name
                      additionalProperties: false
                  timeZones:
                    type: array
                    items:
                      type: string
                required:
                  - currencies
                  - timeZones
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients:
    get:
      summary: List or search the clients or, as a timekeeper, their basics
      tags:
        - Signed in
      parameters:
        - schema:
            type: string
            maxLength: 8000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            maxLength: 200
          in: query
          name: search
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      anyOf:
                        - $ref: "#/components/schemas/Client"
                        - $ref: "#/components/schemas/ClientBasics"
                  nextCursor:
                    nullable: true
                    type: string
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      summary: Add a client
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 200
                code:
                  type: string
                  minLength: 1
                  maxLength: 40
                email:
                  nullable: true
                  type: string
                phone:
                  nullable: true
                  type: string
                address:
                  nullable: true
                  type: string
                id:
                  allOf:
                    - $ref: "#/components/schemas/IdInput"
              required:
                - name
                - code
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Client"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}:
    get:
      summary: Read a client or, as a timekeeper, its basics
      tags:
        - Signed in
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                anyOf:
                  - $ref: "#/components/schemas/Client"
                  - $ref: "#/components/schemas/ClientBasics"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
      summary: Change a client
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 200
                code:
                  type: string
                  minLength: 1
                  maxLength: 40
                email:
                  nullable: true
                  type: string
                phone:
                  nullable: true
                  type: string
                address:
                  nullable: true
                  type: string
                portalEnabled:
                  type: boolean
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Client"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      summary: Delete a client and its cases, which must all be empty
      tags:
        - Admins only
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /cases:
    get:
      summary: List or search the cases
      tags:
        - Signed in
      description: A timekeeper gets only the basics, and cannot filter by `unbilled`.
      parameters:
        - schema:
            type: string
            maxLength: 8000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            maxLength: 200
          in: query
          name: search
          required: false
        - schema:
            type: string
            enum:
              - open
              - closed
          in: query
          name: status
          required: false
        - schema:
            allOf:
              - $ref: "#/components/schemas/IdInput"
          in: query
          name: clientId
          required: false
        - schema:
            type: string
          in: query
          name: unbilled
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      anyOf:
                        - $ref: "#/components/schemas/Case"
                        - $ref: "#/components/schemas/CaseBasics"
                  nextCursor:
                    nullable: true
                    type: string
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      summary: Add a case
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                clientId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                title:
                  type: string
                  minLength: 1
                  maxLength: 200
                matterNo:
                  type: string
                  minLength: 1
                  maxLength: 40
                clientMatterId:
                  nullable: true
                  type: string
                billingType:
                  type: string
                  enum:
                    - hourly
                    - flat
                hourlyRate:
                  nullable: true
                  type: integer
                  minimum: 0
                  maximum: 9999999999
                flatFee:
                  nullable: true
                  type: integer
                  minimum: 0
                  maximum: 999999999999
                rates:
                  maxItems: 1000
                  type: array
                  items:
                    type: object
                    properties:
                      userId:
                        $ref: "#/components/schemas/IdInput"
                      rate:
                        type: integer
                        minimum: 0
                        maximum: 9999999999
                    required:
                      - userId
                      - rate
                status:
                  type: string
                  enum:
                    - open
                    - closed
                id:
                  allOf:
                    - $ref: "#/components/schemas/IdInput"
              required:
                - clientId
                - title
                - matterNo
                - billingType
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Case"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /cases/{id}:
    get:
      summary: Read a case or, as a timekeeper, its basics
      tags:
        - Signed in
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                anyOf:
                  - $ref: "#/components/schemas/Case"
                  - $ref: "#/components/schemas/CaseBasics"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
      summary: Change, close or reopen a case
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                clientId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                title:
                  type: string
                  minLength: 1
                  maxLength: 200
                matterNo:
                  type: string
                  minLength: 1
                  maxLength: 40
                clientMatterId:
                  nullable: true
                  type: string
                billingType:
                  type: string
                  enum:
                    - hourly
                    - flat
                hourlyRate:
                  nullable: true
                  type: integer
                  minimum: 0
                  maximum: 9999999999
                flatFee:
                  nullable: true
                  type: integer
                  minimum: 0
                  maximum: 999999999999
                rates:
                  maxItems: 1000
                  type: array
                  items:
                    type: object
                    properties:
                      userId:
                        $ref: "#/components/schemas/IdInput"
                      rate:
                        type: integer
                        minimum: 0
                        maximum: 9999999999
                    required:
                      - userId
                      - rate
                status:
                  type: string
                  enum:
                    - open
                    - closed
                repriceUnbilled:
                  type: boolean
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Case"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      summary: Delete a case that has no entries, invoices, tasks or events
      tags:
        - Admins only
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /cases/{id}/unbilled:
    get:
      summary: List a case’s unbilled time and expenses or, as a timekeeper, your own
      tags:
        - Signed in
      parameters:
        - schema:
            type: string
            format: date
            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
          in: query
          name: from
          required: false
        - schema:
            type: string
            format: date
            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
          in: query
          name: to
          required: false
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  timeEntries:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        caseId:
                          type: string
                        userId:
                          type: string
                        date:
                          type: string
                        description:
                          type: string
                        billable:
                          type: boolean
                        amount:
                          type: number
                        invoiceId:
                          nullable: true
                          type: string
                        updatedAt:
                          type: number
                        minutes:
                          type: number
                        rate:
                          type: number
                        rateOverride:
                          nullable: true
                          type: number
                        taskCode:
                          nullable: true
                          type: string
                        activityCode:
                          nullable: true
                          type: string
                        draftIds:
                          type: array
                          items:
                            type: string
                      required:
                        - id
                        - caseId
                        - userId
                        - date
                        - description
                        - billable
                        - amount
                        - invoiceId
                        - updatedAt
                        - minutes
                        - rate
                        - rateOverride
                        - taskCode
                        - activityCode
                        - draftIds
                      additionalProperties: false
                  expenses:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        caseId:
                          type: string
                        userId:
                          type: string
                        date:
                          type: string
                        description:
                          type: string
                        billable:
                          type: boolean
                        amount:
                          type: number
                        invoiceId:
                          nullable: true
                          type: string
                        updatedAt:
                          type: number
                        category:
                          type: string
                        unitCost:
                          type: number
                        quantity:
                          type: number
                        expenseCode:
                          nullable: true
                          type: string
                        receiptUrl:
                          nullable: true
                          type: string
                        draftIds:
                          type: array
                          items:
                            type: string
                      required:
                        - id
                        - caseId
                        - userId
                        - date
                        - description
                        - billable
                        - amount
                        - invoiceId
                        - updatedAt
                        - category
                        - unitCost
                        - quantity
                        - expenseCode
                        - receiptUrl
                        - draftIds
                      additionalProperties: false
                required:
                  - timeEntries
                  - expenses
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /sync:
    get:
      summary: Pull the records that have changed since a stamp
      tags:
        - Signed in
      parameters:
        - schema:
            type: integer
            minimum: 0
            maximum: 9007199254740991
          in: query
          name: since
          required: false
        - schema:
            type: integer
            minimum: 0
            maximum: 9007199254740991
          in: query
          name: deletesSince
          required: false
        - schema:
            type: string
            maxLength: 64
          in: query
          name: epoch
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  changes:
                    type: array
                    items:
                      oneOf:
                        - type: object
                          properties:
                            id:
                              type: string
                            updatedAt:
                              type: number
                            kind:
                              type: string
                              enum:
                                - timeEntry
                            record:
                              nullable: true
                              allOf:
                                - $ref: "#/components/schemas/TimeEntry"
                          required:
                            - id
                            - updatedAt
                            - kind
                            - record
                          additionalProperties: false
                        - type: object
                          properties:
                            id:
                              type: string
                            updatedAt:
                              type: number
                            kind:
                              type: string
                              enum:
                                - expense
                            record:
                              nullable: true
                              allOf:
                                - $ref: "#/components/schemas/Expense"
                          required:
                            - id
                            - updatedAt
                            - kind
                            - record
                          additionalProperties: false
                        - type: object
                          properties:
                            id:
                              type: string
                            updatedAt:
                              type: number
                            kind:
                              type: string
                              enum:
                                - task
                            record:
                              nullable: true
                              allOf:
                                - $ref: "#/components/schemas/Task"
                          required:
                            - id
                            - updatedAt
                            - kind
                            - record
                          additionalProperties: false
                        - type: object
                          properties:
                            id:
                              type: string
                            updatedAt:
                              type: number
                            kind:
                              type: string
                              enum:
                                - event
                            record:
                              nullable: true
                              allOf:
                                - $ref: "#/components/schemas/Event"
                          required:
                            - id
                            - updatedAt
                            - kind
                            - record
                          additionalProperties: false
                        - type: object
                          properties:
                            id:
                              type: string
                            updatedAt:
                              type: number
                            kind:
                              type: string
                              enum:
                                - firm
                            record:
                              nullable: true
                              allOf:
                                - $ref: "#/components/schemas/FirmBasics"
                          required:
                            - id
                            - updatedAt
                            - kind
                            - record
                          additionalProperties: false
                        - type: object
                          properties:
                            id:
                              type: string
                            updatedAt:
                              type: number
                            kind:
                              type: string
                              enum:
                                - user
                            record:
                              nullable: true
                              anyOf:
                                - $ref: "#/components/schemas/User"
                                - type: object
                                  properties:
                                    id:
                                      type: string
                                    name:
                                      type: string
                                    active:
                                      type: boolean
                                  required:
                                    - id
                                    - name
                                    - active
                                  additionalProperties: false
                          required:
                            - id
                            - updatedAt
                            - kind
                            - record
                          additionalProperties: false
                        - type: object
                          properties:
                            id:
                              type: string
                            updatedAt:
                              type: number
                            kind:
                              type: string
                              enum:
                                - client
                            record:
                              nullable: true
                              allOf:
                                - $ref: "#/components/schemas/ClientBasics"
                          required:
                            - id
                            - updatedAt
                            - kind
                            - record
                          additionalProperties: false
                        - type: object
                          properties:
                            id:
                              type: string
                            updatedAt:
                              type: number
                            kind:
                              type: string
                              enum:
                                - case
                            record:
                              nullable: true
                              allOf:
                                - $ref: "#/components/schemas/CaseBasics"
                          required:
                            - id
                            - updatedAt
                            - kind
                            - record
                          additionalProperties: false
                  since:
                    type: number
                  hasMore:
                    type: boolean
                  latestStamp:
                    type: number
                  epoch:
                    type: string
                required:
                  - changes
                  - since
                  - hasMore
                  - latestStamp
                  - epoch
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      summary: Push changes to time entries, expenses, tasks and events
      tags:
        - Signed in
      description: A change’s `updatedAt` is that of the version that was edited, or
        null for a new record. A null `record` deletes. Repeating a `changeId`
        gives its first outcome. If any change conflicts, the status is 409, and
        the others are still saved.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                changes:
                  maxItems: 500
                  type: array
                  items:
                    type: object
                    properties:
                      changeId:
                        type: string
                        minLength: 1
                        maxLength: 64
                      kind:
                        type: string
                        enum:
                          - timeEntry
                          - expense
                          - task
                          - event
                      id:
                        $ref: "#/components/schemas/IdInput"
                      updatedAt:
                        nullable: true
                        type: integer
                        minimum: -9007199254740991
                        maximum: 9007199254740991
                      record:
                        nullable: true
                        type: object
                        additionalProperties: {}
                        anyOf:
                          - $ref: "#/components/schemas/TimeEntryFieldsInput"
                          - $ref: "#/components/schemas/ExpenseFieldsInput"
                          - $ref: "#/components/schemas/TaskFieldsInput"
                          - $ref: "#/components/schemas/EventFieldsInput"
                      lostEpoch:
                        nullable: true
                        type: string
                        maxLength: 64
                      ownerId:
                        allOf:
                          - $ref: "#/components/schemas/IdInput"
                    required:
                      - changeId
                      - kind
                      - id
                      - updatedAt
                      - record
                epoch:
                  nullable: true
                  type: string
                  maxLength: 64
              required:
                - changes
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      type: object
                      properties:
                        changeId:
                          type: string
                        outcome:
                          type: string
                          enum:
                            - saved
                            - conflict
                            - refused
                        updatedAt:
                          nullable: true
                          type: number
                        record:
                          nullable: true
                          anyOf:
                            - $ref: "#/components/schemas/TimeEntry"
                            - $ref: "#/components/schemas/Expense"
                            - $ref: "#/components/schemas/Task"
                            - $ref: "#/components/schemas/Event"
                        message:
                          nullable: true
                          type: string
                      required:
                        - changeId
                        - outcome
                        - updatedAt
                        - record
                        - message
                      additionalProperties: false
                required:
                  - results
                additionalProperties: false
        "409":
          description: Conflict
          content:
            application/json:
              schema:
                anyOf:
                  - type: object
                    properties:
                      results:
                        type: array
                        items:
                          type: object
                          properties:
                            changeId:
                              type: string
                            outcome:
                              type: string
                              enum:
                                - saved
                                - conflict
                                - refused
                            updatedAt:
                              nullable: true
                              type: number
                            record:
                              nullable: true
                              anyOf:
                                - $ref: "#/components/schemas/TimeEntry"
                                - $ref: "#/components/schemas/Expense"
                                - $ref: "#/components/schemas/Task"
                                - $ref: "#/components/schemas/Event"
                            message:
                              nullable: true
                              type: string
                          required:
                            - changeId
                            - outcome
                            - updatedAt
                            - record
                            - message
                          additionalProperties: false
                    required:
                      - results
                    additionalProperties: false
                  - $ref: "#/components/schemas/Error"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /sync/epoch:
    get:
      summary: Read the epoch, and the stamps that restores have lost
      tags:
        - Signed in
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  epoch:
                    type: string
                  gaps:
                    type: array
                    items:
                      type: object
                      properties:
                        lastKeptStamp:
                          type: number
                        lastLostStamp:
                          type: number
                      required:
                        - lastKeptStamp
                        - lastLostStamp
                      additionalProperties: false
                required:
                  - epoch
                  - gaps
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /events:
    get:
      summary: List events of any age, earliest first
      tags:
        - Signed in
      description: It widens `from` and `to` by a day, to be complete in every time zone.
      parameters:
        - schema:
            type: string
            maxLength: 8000
          in: query
          name: cursor
          required: false
        - schema:
            allOf:
              - $ref: "#/components/schemas/DayInput"
          in: query
          name: from
          required: false
        - schema:
            allOf:
              - $ref: "#/components/schemas/DayInput"
          in: query
          name: to
          required: false
        - schema:
            allOf:
              - $ref: "#/components/schemas/IdInput"
          in: query
          name: caseId
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Event"
                  nextCursor:
                    nullable: true
                    type: string
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices:
    get:
      summary: List or search the invoices, newest first
      tags:
        - Admins only
      parameters:
        - schema:
            type: string
            maxLength: 8000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            maxLength: 200
          in: query
          name: search
          required: false
        - schema:
            type: string
            enum:
              - draft
              - final
              - partially_paid
              - paid
              - void
              - unpaid
              - excess
          in: query
          name: status
          required: false
        - schema:
            allOf:
              - $ref: "#/components/schemas/IdInput"
          in: query
          name: clientId
          required: false
        - schema:
            allOf:
              - $ref: "#/components/schemas/IdInput"
          in: query
          name: caseId
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        caseId:
                          type: string
                        caseTitle:
                          type: string
                        clientId:
                          type: string
                        clientName:
                          type: string
                        status:
                          type: string
                          enum:
                            - draft
                            - final
                            - partially_paid
                            - paid
                            - void
                        number:
                          nullable: true
                          type: string
                        issueDate:
                          nullable: true
                          type: string
                        dueDate:
                          type: string
                        daysOverdue:
                          type: number
                        lastPaymentDate:
                          nullable: true
                          type: string
                        periodStart:
                          type: string
                        periodEnd:
                          type: string
                        subtotal:
                          type: number
                        discount:
                          type: number
                        taxPct:
                          type: number
                        tax:
                          type: number
                        total:
                          type: number
                        paid:
                          type: number
                        balance:
                          type: number
                        excess:
                          type: number
                        notes:
                          type: string
                        showHours:
                          type: boolean
                        accountingRef:
                          nullable: true
                          type: string
                      required:
                        - id
                        - caseId
                        - caseTitle
                        - clientId
                        - clientName
                        - status
                        - number
                        - issueDate
                        - dueDate
                        - daysOverdue
                        - lastPaymentDate
                        - periodStart
                        - periodEnd
                        - subtotal
                        - discount
                        - taxPct
                        - tax
                        - total
                        - paid
                        - balance
                        - excess
                        - notes
                        - showHours
                        - accountingRef
                      additionalProperties: false
                  nextCursor:
                    nullable: true
                    type: string
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      summary: Draft an invoice from a case’s unbilled work
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                periodStart:
                  $ref: "#/components/schemas/DayInput"
                periodEnd:
                  $ref: "#/components/schemas/DayInput"
                dueDate:
                  $ref: "#/components/schemas/DayInput"
                timeEntryIds:
                  maxItems: 5000
                  type: array
                  items:
                    $ref: "#/components/schemas/IdInput"
                expenseIds:
                  maxItems: 5000
                  type: array
                  items:
                    $ref: "#/components/schemas/IdInput"
                discount:
                  type: integer
                  minimum: 0
                  maximum: 999999999999
                taxPct:
                  type: number
                  minimum: 0
                  maximum: 100
                notes:
                  type: string
                  maxLength: 5000
                showHours:
                  type: boolean
                id:
                  allOf:
                    - $ref: "#/components/schemas/IdInput"
                caseId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
              required:
                - periodStart
                - periodEnd
                - dueDate
                - timeEntryIds
                - expenseIds
                - caseId
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /receivables:
    get:
      summary: Read the totals that are outstanding, overdue and overpaid
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  outstanding:
                    type: number
                  overdue:
                    type: number
                  excess:
                    type: number
                required:
                  - outstanding
                  - overdue
                  - excess
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}:
    get:
      summary: Read an invoice, with its lines and payments
      tags:
        - Admins only
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
      summary: Change a draft
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                periodStart:
                  allOf:
                    - $ref: "#/components/schemas/DayInput"
                periodEnd:
                  allOf:
                    - $ref: "#/components/schemas/DayInput"
                dueDate:
                  allOf:
                    - $ref: "#/components/schemas/DayInput"
                timeEntryIds:
                  maxItems: 5000
                  type: array
                  items:
                    $ref: "#/components/schemas/IdInput"
                expenseIds:
                  maxItems: 5000
                  type: array
                  items:
                    $ref: "#/components/schemas/IdInput"
                discount:
                  type: integer
                  minimum: 0
                  maximum: 999999999999
                taxPct:
                  type: number
                  minimum: 0
                  maximum: 100
                notes:
                  type: string
                  maxLength: 5000
                showHours:
                  type: boolean
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      summary: Delete a draft
      tags:
        - Admins only
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/finalize:
    post:
      summary: Give a draft its number, and lock its entries
      tags:
        - Admins only
      description: After a restore, it is a 409 `number_unconfirmed` until `POST
        /firm/numbering`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              nullable: true
              type: object
              properties:
                expectedTotal:
                  type: number
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/void:
    post:
      summary: Void an invoice, which frees its work to be billed again
      tags:
        - Admins only
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/export:
    post:
      summary: Download an invoice as a PDF, Word or LEDES file
      tags:
        - Admins only
      description: For LEDES, an incomplete invoice is a 422 `ledes_incomplete`, with
        `missing` and `gaps`. A void invoice, or a complete draft, is a 409.
      parameters:
        - schema:
            type: string
            enum:
              - pdf
              - docx
              - ledes
          in: query
          name: format
          required: true
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            application/vnd.openxmlformats-officedocument.wordprocessingml.document:
              schema:
                type: string
                format: binary
            text/plain:
              schema:
                type: string
                format: binary
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/preview:
    get:
      summary: Preview an invoice as HTML that loads nothing and has no script
      tags:
        - Admins only
      description: "`warning` is null if the PDF can print every character."
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  html:
                    type: string
                  warning:
                    nullable: true
                    type: string
                required:
                  - html
                  - warning
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoice-previews:
    post:
      summary: Preview a draft as HTML, without storing it
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                periodStart:
                  $ref: "#/components/schemas/DayInput"
                periodEnd:
                  $ref: "#/components/schemas/DayInput"
                dueDate:
                  $ref: "#/components/schemas/DayInput"
                timeEntryIds:
                  maxItems: 5000
                  type: array
                  items:
                    $ref: "#/components/schemas/IdInput"
                expenseIds:
                  maxItems: 5000
                  type: array
                  items:
                    $ref: "#/components/schemas/IdInput"
                discount:
                  type: integer
                  minimum: 0
                  maximum: 999999999999
                taxPct:
                  type: number
                  minimum: 0
                  maximum: 100
                notes:
                  type: string
                  maxLength: 5000
                showHours:
                  type: boolean
                caseId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
              required:
                - periodStart
                - periodEnd
                - dueDate
                - timeEntryIds
                - expenseIds
                - caseId
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  html:
                    type: string
                  warning:
                    nullable: true
                    type: string
                required:
                  - html
                  - warning
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoice-previews/pdf:
    post:
      summary: Download a draft as a PDF, without storing it
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                periodStart:
                  $ref: "#/components/schemas/DayInput"
                periodEnd:
                  $ref: "#/components/schemas/DayInput"
                dueDate:
                  $ref: "#/components/schemas/DayInput"
                timeEntryIds:
                  maxItems: 5000
                  type: array
                  items:
                    $ref: "#/components/schemas/IdInput"
                expenseIds:
                  maxItems: 5000
                  type: array
                  items:
                    $ref: "#/components/schemas/IdInput"
                discount:
                  type: integer
                  minimum: 0
                  maximum: 999999999999
                taxPct:
                  type: number
                  minimum: 0
                  maximum: 100
                notes:
                  type: string
                  maxLength: 5000
                showHours:
                  type: boolean
                caseId:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
              required:
                - periodStart
                - periodEnd
                - dueDate
                - timeEntryIds
                - expenseIds
                - caseId
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/ledes-gaps:
    get:
      summary: List what an invoice lacks for a LEDES file
      tags:
        - Admins only
      description: "`missing` holds the ids of lines without a code. Each of `gaps`
        names a record, and the `field` to `PATCH` on it."
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  missing:
                    type: array
                    items:
                      type: string
                  gaps:
                    type: array
                    items:
                      type: object
                      properties:
                        field:
                          type: string
                          enum:
                            - ledesFirmId
                            - code
                            - matterNo
                            - timekeeperId
                            - timekeeperTitle
                        id:
                          type: string
                        name:
                          type: string
                        value:
                          nullable: true
                          type: string
                        message:
                          type: string
                      required:
                        - field
                        - id
                        - name
                        - value
                        - message
                      additionalProperties: false
                required:
                  - missing
                  - gaps
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/line-codes:
    patch:
      summary: Give each chosen line the LEDES codes that suit its kind
      tags:
        - Admins only
      description: Lines are saved 100 to a transaction, so if the call fails midway,
        repeat it. An edit, a void, an export or another coding of that invoice
        waits until it has ended.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                lineIds:
                  minItems: 1
                  maxItems: 10001
                  type: array
                  items:
                    $ref: "#/components/schemas/IdInput"
                taskCode:
                  nullable: true
                  type: string
                activityCode:
                  nullable: true
                  type: string
                expenseCode:
                  nullable: true
                  type: string
              required:
                - lineIds
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/send:
    post:
      summary: Mail an invoice, with its files attached
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              nullable: true
              type: object
              properties:
                to:
                  type: string
                  maxLength: 254
                  pattern: ^[\w&'+=#-]+(\.[\w&'+=#-]+)*@([A-Za-z\d][A-Za-z\d-]*\.)+([A-Za-z]{2,}|xn--[a-z\d-]+)$
                message:
                  type: string
                  minLength: 1
                  maxLength: 5000
                formats:
                  minItems: 1
                  maxItems: 10
                  type: array
                  items:
                    type: string
                    enum:
                      - pdf
                      - docx
                      - ledes
                id:
                  allOf:
                    - $ref: "#/components/schemas/IdInput"
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Sending"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /payments:
    get:
      summary: List the payments and refunds, newest first
      tags:
        - Admins only
      parameters:
        - schema:
            type: string
            maxLength: 8000
          in: query
          name: cursor
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Payment"
                  nextCursor:
                    nullable: true
                    type: string
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /payments/{id}:
    get:
      summary: Read a payment
      tags:
        - Admins only
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Payment"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      summary: Delete a payment that was recorded by hand
      tags:
        - Admins only
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/payments:
    post:
      summary: Record a payment on an invoice
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  allOf:
                    - $ref: "#/components/schemas/IdInput"
                amount:
                  type: integer
                  minimum: 0
                  exclusiveMinimum: true
                  maximum: 999999999999
                date:
                  $ref: "#/components/schemas/DayInput"
                method:
                  type: string
                  enum:
                    - check
                    - bank
                    - card
                    - cash
                    - online
                reference:
                  default: ""
                  type: string
                  maxLength: 200
              required:
                - amount
                - date
                - method
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Payment"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /payments/{id}/refund:
    post:
      summary: Refund all or part of a card payment through Stripe
      tags:
        - Admins only
      description: Repeating the body’s `id` never refunds twice, however much later.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  allOf:
                    - $ref: "#/components/schemas/IdInput"
                amount:
                  type: integer
                  minimum: 0
                  exclusiveMinimum: true
                  maximum: 999999999999
              required:
                - amount
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}/portal-invite:
    post:
      summary: Mail a client a link to their portal, and return it
      tags:
        - Admins only
      description: A client without an e-mail address is a 422.
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  url:
                    type: string
                  expiresAt:
                    type: string
                required:
                  - url
                  - expiresAt
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /messages:
    get:
      summary: List the threads with clients, newest first
      tags:
        - Admins only
      parameters:
        - schema:
            type: string
            maxLength: 8000
          in: query
          name: cursor
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        clientName:
                          type: string
                        lastMessage:
                          $ref: "#/components/schemas/Message"
                        unreadCount:
                          type: number
                      required:
                        - id
                        - clientName
                        - lastMessage
                        - unreadCount
                      additionalProperties: false
                  nextCursor:
                    nullable: true
                    type: string
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /messages/unread:
    get:
      summary: Count the unread messages from clients
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  unreadCount:
                    type: number
                required:
                  - unreadCount
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}/messages:
    get:
      summary: List the messages with a client, newest first
      tags:
        - Admins only
      parameters:
        - schema:
            type: string
            maxLength: 8000
          in: query
          name: cursor
          required: false
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Message"
                  nextCursor:
                    nullable: true
                    type: string
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      summary: Send a message to a client’s portal
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  allOf:
                    - $ref: "#/components/schemas/IdInput"
                body:
                  type: string
                  minLength: 1
                  maxLength: 5000
              required:
                - body
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Message"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}/messages/read:
    post:
      summary: Mark a client’s messages read, as far as `upToId`
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                upToId:
                  $ref: "#/components/schemas/IdInput"
              required:
                - upToId
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations:
    get:
      summary: List the accounting and payment integrations, connected or not
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Integration"
                  nextCursor:
                    nullable: true
                    type: string
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/payments/connect:
    post:
      summary: Connect the firm’s Stripe account
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                apiKey:
                  type: string
                  maxLength: 255
                  pattern: ^rk_\w+$
              required:
                - apiKey
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Integration"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/{kind}/sync:
    post:
      summary: Sync with the provider now
      tags:
        - Admins only
      description: If the provider fails, the answer is still a 200, and its `status`
        says so.
      parameters:
        - schema:
            type: string
            enum:
              - accounting
              - payments
          in: path
          name: kind
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Integration"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/{kind}:
    delete:
      summary: Disconnect the books or Stripe
      tags:
        - Admins only
      parameters:
        - schema:
            type: string
            enum:
              - accounting
              - payments
          in: path
          name: kind
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/accounting:
    get:
      summary: Read the state of the accounting connection
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Accounting"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/accounting/connect:
    post:
      summary: Start connecting the books, and get the provider’s consent page
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                provider:
                  type: string
                  enum:
                    - quickbooks
                    - xero
              required:
                - provider
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  authorizeUrl:
                    type: string
                required:
                  - authorizeUrl
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/accounting/company:
    post:
      summary: Choose one of the companies that the consent covers
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                companyId:
                  type: string
                  maxLength: 200
              required:
                - companyId
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Accounting"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/accounting/setup:
    get:
      summary: Read the set-up, with the accounts and tax codes that the books offer
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  incomeAccounts:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                      required:
                        - id
                        - name
                      additionalProperties: false
                  depositAccounts:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                      required:
                        - id
                        - name
                      additionalProperties: false
                  taxCodes:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        percent:
                          type: number
                      required:
                        - id
                        - name
                        - percent
                      additionalProperties: false
                  warnings:
                    type: array
                    items:
                      type: string
                  values:
                    type: object
                    properties:
                      feesAccountId:
                        type: string
                        minLength: 1
                        maxLength: 200
                      expensesAccountId:
                        type: string
                        minLength: 1
                        maxLength: 200
                      depositAccountId:
                        type: string
                        minLength: 1
                        maxLength: 200
                      taxCodeId:
                        nullable: true
                        type: string
                        maxLength: 200
                      syncFrom:
                        $ref: "#/components/schemas/Day"
                    required:
                      - taxCodeId
                      - syncFrom
                    additionalProperties: false
                required:
                  - incomeAccounts
                  - depositAccounts
                  - taxCodes
                  - warnings
                  - values
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      summary: Confirm the set-up, and start syncing
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                feesAccountId:
                  type: string
                  minLength: 1
                  maxLength: 200
                expensesAccountId:
                  type: string
                  minLength: 1
                  maxLength: 200
                depositAccountId:
                  type: string
                  minLength: 1
                  maxLength: 200
                taxCodeId:
                  nullable: true
                  type: string
                  maxLength: 200
                syncFrom:
                  $ref: "#/components/schemas/DayInput"
              required:
                - feesAccountId
                - expensesAccountId
                - depositAccountId
                - taxCodeId
                - syncFrom
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Accounting"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/accounting/problems:
    get:
      summary: List the sync’s problems, each with its remedies
      tags:
        - Admins only
      parameters:
        - schema:
            type: string
            maxLength: 8000
          in: query
          name: cursor
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        kind:
                          type: string
                          enum:
                            - failed
                            - bookkeeper
                        title:
                          type: string
                        reason:
                          type: string
                        amount:
                          nullable: true
                          type: number
                        clientId:
                          type: string
                        invoiceId:
                          nullable: true
                          type: string
                        remedies:
                          type: array
                          items:
                            type: string
                            enum:
                              - retry
                              - sendAgain
                              - same
                              - different
                              - done
                      required:
                        - id
                        - kind
                        - title
                        - reason
                        - amount
                        - clientId
                        - invoiceId
                        - remedies
                      additionalProperties: false
                  nextCursor:
                    nullable: true
                    type: string
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/accounting/problems/{id}:
    post:
      summary: Apply a remedy to a problem
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                remedy:
                  type: string
                  enum:
                    - retry
                    - sendAgain
                    - same
                    - different
                    - done
              required:
                - remedy
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/accounting:
    get:
      summary: Read how an invoice stands in the books
      tags:
        - Admins only
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  provider:
                    nullable: true
                    type: string
                    enum:
                      - quickbooks
                      - xero
                      - null
                  state:
                    type: string
                    enum:
                      - left
                      - waiting
                      - synced
                      - failed
                  problems:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        kind:
                          type: string
                          enum:
                            - failed
                            - bookkeeper
                        title:
                          type: string
                        reason:
                          type: string
                        amount:
                          nullable: true
                          type: number
                        clientId:
                          type: string
                        invoiceId:
                          nullable: true
                          type: string
                        remedies:
                          type: array
                          items:
                            type: string
                            enum:
                              - retry
                              - sendAgain
                              - same
                              - different
                              - done
                      required:
                        - id
                        - kind
                        - title
                        - reason
                        - amount
                        - clientId
                        - invoiceId
                        - remedies
                      additionalProperties: false
                required:
                  - provider
                  - state
                  - problems
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /activity:
    get:
      summary: List the activity that you may see, newest first
      tags:
        - Signed in
      parameters:
        - schema:
            type: string
            maxLength: 8000
          in: query
          name: cursor
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        userId:
                          nullable: true
                          type: string
                        userName:
                          nullable: true
                          type: string
                        action:
                          type: string
                          enum:
                            - created
                            - updated
                            - deleted
                            - closed
                            - reopened
                            - finalized
                            - sent
                            - voided
                            - invited
                            - refunded
                            - disputed
                            - connected
                            - disconnected
                            - cancelled
                            - declined
                            - erased
                            - completed
                        entityType:
                          type: string
                          enum:
                            - firm
                            - user
                            - client
                            - case
                            - timeEntry
                            - expense
                            - invoice
                            - payment
                            - message
                            - integration
                            - deletionRequest
                            - task
                            - event
                        entityId:
                          type: string
                        entity:
                          nullable: true
                          type: object
                          properties:
                            name:
                              nullable: true
                              type: string
                            parentType:
                              type: string
                              enum:
                                - firm
                                - user
                                - client
                                - case
                                - invoice
                            parentId:
                              nullable: true
                              type: string
                            parentName:
                              nullable: true
                              type: string
                          required:
                            - name
                            - parentType
                            - parentId
                            - parentName
                          additionalProperties: false
                        at:
                          type: string
                      required:
                        - id
                        - userId
                        - userName
                        - action
                        - entityType
                        - entityId
                        - entity
                        - at
                      additionalProperties: false
                  nextCursor:
                    nullable: true
                    type: string
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /activity/{kind}/{id}:
    get:
      summary: Read a time entry, an expense, a task or an event
      tags:
        - Signed in
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
        - schema:
            type: string
            enum:
              - timeEntry
              - expense
              - task
              - event
          in: path
          name: kind
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                anyOf:
                  - $ref: "#/components/schemas/TimeEntry"
                  - $ref: "#/components/schemas/Expense"
                  - $ref: "#/components/schemas/Task"
                  - $ref: "#/components/schemas/Event"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/deletion:
    get:
      summary: Read what deleting your account involves, and any open request
      tags:
        - Signed in
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  request:
                    nullable: true
                    allOf:
                      - $ref: "#/components/schemas/DeletionRequest"
                  eraseOn:
                    type: string
                  counts:
                    type: object
                    properties:
                      timeEntries:
                        type: number
                      expenses:
                        type: number
                      invoices:
                        type: number
                      messages:
                        type: number
                      tasksAndEvents:
                        type: number
                    required:
                      - timeEntries
                      - expenses
                      - invoices
                      - messages
                      - tasksAndEvents
                    additionalProperties: false
                  alsoHeldBy:
                    type: array
                    items:
                      type: string
                  isLastAdmin:
                    type: boolean
                  firmClosesOn:
                    nullable: true
                    type: string
                required:
                  - request
                  - eraseOn
                  - counts
                  - alsoHeldBy
                  - isLastAdmin
                  - firmClosesOn
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/deletion-request:
    post:
      summary: Ask to delete your account, after a waiting period
      tags:
        - Signed in
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                password:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - password
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      summary: Cancel the request to delete your account
      tags:
        - Signed in
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/deletion-request/erase-now:
    post:
      summary: Carry out the request to delete your account at once
      tags:
        - Signed in
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                password:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - password
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm/deletion:
    get:
      summary: Read what closing the firm involves, and any open request
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  request:
                    nullable: true
                    allOf:
                      - $ref: "#/components/schemas/DeletionRequest"
                  eraseOn:
                    type: string
                  counts:
                    type: object
                    properties:
                      timeEntries:
                        type: number
                      expenses:
                        type: number
                      invoices:
                        type: number
                      messages:
                        type: number
                      tasksAndEvents:
                        type: number
                    required:
                      - timeEntries
                      - expenses
                      - invoices
                      - messages
                      - tasksAndEvents
                    additionalProperties: false
                  alsoHeldBy:
                    type: array
                    items:
                      type: string
                required:
                  - request
                  - eraseOn
                  - counts
                  - alsoHeldBy
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm/deletion-request:
    post:
      summary: Ask to close the firm, after a waiting period
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                password:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - password
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      summary: Cancel the request to close the firm
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm/deletion-request/erase-now:
    post:
      summary: Carry out the request to close the firm at once
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                password:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - password
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}/deletion:
    get:
      summary: Read what erasing a client involves, and any open request
      tags:
        - Admins only
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  request:
                    nullable: true
                    allOf:
                      - $ref: "#/components/schemas/DeletionRequest"
                  eraseOn:
                    type: string
                  counts:
                    type: object
                    properties:
                      timeEntries:
                        type: number
                      expenses:
                        type: number
                      invoices:
                        type: number
                      messages:
                        type: number
                      tasksAndEvents:
                        type: number
                    required:
                      - timeEntries
                      - expenses
                      - invoices
                      - messages
                      - tasksAndEvents
                    additionalProperties: false
                  alsoHeldBy:
                    type: array
                    items:
                      type: string
                  keepsRecords:
                    type: boolean
                required:
                  - request
                  - eraseOn
                  - counts
                  - alsoHeldBy
                  - keepsRecords
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}/deletion-request:
    post:
      summary: Log a deletion request that a client made by other means
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                receivedOn:
                  $ref: "#/components/schemas/DayInput"
              required:
                - receivedOn
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /deletion-requests:
    get:
      summary: List the firm’s deletion requests
      tags:
        - Admins only
      parameters:
        - schema:
            type: string
            maxLength: 8000
          in: query
          name: cursor
          required: false
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/DeletionRequest"
                  nextCursor:
                    nullable: true
                    type: string
                required:
                  - items
                  - nextCursor
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /deletion-requests/{id}/approve:
    post:
      summary: Approve a client’s request, which erases their data at once
      tags:
        - Admins only
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /deletion-requests/{id}/decline:
    post:
      summary: Decline a client’s request, and mail them the reason
      tags:
        - Admins only
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                reason:
                  type: string
                  minLength: 1
                  maxLength: 5000
              required:
                - reason
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/export:
    get:
      summary: Download your own data
      tags:
        - Signed in
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/zip:
              schema:
                type: string
                format: binary
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}/export:
    get:
      summary: Download a client’s data
      tags:
        - Admins only
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/zip:
              schema:
                type: string
                format: binary
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm/export-link:
    post:
      summary: Make a short-lived link that downloads the firm’s data
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  url:
                    type: string
                required:
                  - url
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /expenses/{expenseId}/receipts/{receiptId}:
    put:
      summary: Attach a photo to an expense, or replace the one that it has
      tags:
        - Signed in
      description: Give a new UUID as `receiptId`. Repeating the call changes nothing.
        Anything but a JPEG, PNG or WebP is a 422. Replacing the photo of an
        expense that is invoiced, or on a closed case, is a 409.
      requestBody:
        required: true
        content:
          image/jpeg: &a1
            schema: {}
          image/png: *a1
          image/webp: *a1
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: expenseId
          required: true
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: receiptId
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Expense"
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    get:
      summary: Download the photo at an expense’s `receiptUrl`
      tags:
        - Signed in
      description: It is upright, and has no metadata such as the location.
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: expenseId
          required: true
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: receiptId
          required: true
      security:
        - accessToken: []
      responses:
        "200":
          description: OK
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      summary: Remove this photo, if the expense still has it
      tags:
        - Signed in
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: expenseId
          required: true
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: receiptId
          required: true
      security:
        - accessToken: []
      responses:
        "204":
          description: No Content
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /webhooks/stripe/{id}:
    post:
      summary: Take an event that Stripe has signed, for the firm with this id
      tags:
        - Open
      requestBody:
        required: true
        content:
          application/json:
            schema: {}
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
        - schema:
            type: string
          in: header
          name: stripe-signature
          required: true
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  received:
                    type: boolean
                required:
                  - received
                additionalProperties: false
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /set-password/{token}:
    get:
      summary: Show the form that sets a password
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: token
          required: true
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
    post:
      summary: Set a password, which spends the link
      tags:
        - Hosted pages
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                password:
                  type: string
              required:
                - password
      parameters:
        - schema:
            type: string
          in: path
          name: token
          required: true
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /forgot-password:
    get:
      summary: Show the form that asks for a reset link
      tags:
        - Hosted pages
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
    post:
      summary: Mail a reset link, if the address has an account
      tags:
        - Hosted pages
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                email:
                  type: string
              required:
                - email
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /integrations/accounting/callback:
    get:
      summary: Take the answer from the provider’s consent page, and return to the app
      tags:
        - Hosted pages
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /firm-export:
    get:
      summary: Download the firm’s data, by an admin’s export link
      tags:
        - Hosted pages
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: token
          required: true
      responses:
        "200":
          description: OK
          content:
            application/zip:
              schema:
                type: string
                format: binary
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /delete-account/user/confirm:
    get:
      summary: Show a member what deletion erases and keeps
      tags:
        - Hosted pages
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: token
          required: true
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
    post:
      summary: Ask to delete a member’s account
      tags:
        - Hosted pages
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: token
          required: true
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /delete-account/user/cancel:
    post:
      summary: Cancel the request to delete a member’s account
      tags:
        - Hosted pages
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: token
          required: true
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /delete-account/user/close-firm:
    post:
      summary: Ask to close the firm, as its last admin
      tags:
        - Hosted pages
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: token
          required: true
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /delete-account/user/keep-firm:
    post:
      summary: Cancel the request to close the firm, as an admin
      tags:
        - Hosted pages
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: token
          required: true
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /delete-account/user/export:
    get:
      summary: Download a member’s own data
      tags:
        - Hosted pages
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: token
          required: true
      responses:
        "200":
          description: OK
          content:
            application/zip:
              schema:
                type: string
                format: binary
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /delete-account/user/firm-export:
    get:
      summary: Download the firm’s data, as an admin
      tags:
        - Hosted pages
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: token
          required: true
      responses:
        "200":
          description: OK
          content:
            application/zip:
              schema:
                type: string
                format: binary
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /delete-account/clients/{id}/confirm:
    get:
      summary: Show a client what deletion erases and keeps
      tags:
        - Hosted pages
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: token
          required: true
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
    post:
      summary: Ask the firm to delete a client’s data
      tags:
        - Hosted pages
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: token
          required: true
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /delete-account/clients/{id}/cancel:
    post:
      summary: Withdraw a client’s deletion request
      tags:
        - Hosted pages
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: token
          required: true
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /delete-account/clients/{id}/export:
    get:
      summary: Download the data of a client who has portal access
      tags:
        - Hosted pages
      parameters:
        - schema:
            default: ""
            type: string
          in: query
          name: token
          required: true
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      responses:
        "200":
          description: OK
          content:
            application/zip:
              schema:
                type: string
                format: binary
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /delete-account:
    get:
      summary: Show the form that asks for a deletion link
      tags:
        - Hosted pages
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
    post:
      summary: Mail deletion links, if the address is a member’s or a client’s
      tags:
        - Hosted pages
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                email:
                  type: string
              required:
                - email
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /delete-account/sent:
    get:
      summary: Say that any deletion links are on their way
      tags:
        - Hosted pages
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /portal/invite/{token}:
    get:
      summary: Show an invitation, or lead a signed-in client to the portal
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: token
          required: true
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
    post:
      summary: Sign in to the portal, which spends the link
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: token
          required: true
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /portal/{clientId}/link:
    post:
      summary: Mail the client a new link to the portal
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
    get:
      summary: Say that a new link is on its way
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /portal/{clientId}:
    get:
      summary: Show the client’s invoices
      tags:
        - Client portal
      parameters:
        - schema:
            type: string
            maxLength: 8000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /portal/{clientId}/invoices/{id}:
    get:
      summary: Show an invoice
      tags:
        - Client portal
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /portal/{clientId}/invoices/{id}/pdf:
    get:
      summary: Download an invoice as a PDF
      tags:
        - Client portal
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "200":
          description: OK
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /portal/{clientId}/invoices/{id}/pay:
    post:
      summary: Go to Stripe’s checkout to pay an invoice
      tags:
        - Client portal
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /portal/{clientId}/invoices/{id}/return:
    get:
      summary: Show how a card payment ended
      tags:
        - Client portal
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /portal/{clientId}/messages:
    get:
      summary: Show the messages with the firm, and mark them read
      tags:
        - Client portal
      parameters:
        - schema:
            type: string
            maxLength: 8000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
    post:
      summary: Send a message to the firm
      tags:
        - Client portal
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                id:
                  $ref: "#/components/schemas/IdInput"
                body:
                  type: string
              required:
                - id
                - body
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /portal/{clientId}/data:
    get:
      summary: Show the client’s choices about their data
      tags:
        - Client portal
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /portal/{clientId}/data/export:
    get:
      summary: Download the client’s data
      tags:
        - Client portal
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "200":
          description: OK
          content:
            application/zip:
              schema:
                type: string
                format: binary
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /portal/{clientId}/data/deletion:
    get:
      summary: Show what deletion erases and keeps, or lead to the open request
      tags:
        - Client portal
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
    post:
      summary: Ask the firm to delete the client’s data
      tags:
        - Client portal
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /portal/{clientId}/data/withdrawal:
    post:
      summary: Withdraw the client’s deletion request
      tags:
        - Client portal
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
  /portal/{clientId}/sign-out:
    post:
      summary: Sign out of the portal
      tags:
        - Client portal
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        "303":
          description: See Other
        default:
          description: A refusal or a failure
          content:
            text/html:
              schema:
                type: string
tags:
  - name: Open
    description: These need no access token.
  - name: Signed in
    description: These are for both admins and timekeepers.
  - name: Admins only
    description: A timekeeper gets a 403 `not_allowed`.
  - name: Hosted pages
    description: These are for a browser, and need no sign-in. A `token` comes from a link.
  - name: Client portal
    description: These are for the browser of the client with this `clientId`. They
      need the cookie that an invitation sets and, in a form, the `formToken` of
      its page.

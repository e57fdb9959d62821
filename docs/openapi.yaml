openapi: 3.0.3
info:
  title: Feenote
  version: 0.1.0
  description: Made by `npm run openapi`. See api.md for conventions, errors and limits.
components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
  schemas:
    DayInput:
      type: string
      format: date
      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
    IdInput:
      type: string
      format: uuid
      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
    PaymentInput:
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
    SendingInput:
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
      tags:
        - Open
      responses:
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/login:
    post:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/refresh:
    post:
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
        "200":
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/logout:
    post:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /portal/origins:
    get:
      tags:
        - Open
      responses:
        "200":
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me:
    get:
      tags:
        - Signed in
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
      tags:
        - Signed in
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/password:
    post:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/first-steps:
    get:
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}:
    get:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}/invite:
    post:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}/invite-link:
    post:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm:
    get:
      tags:
        - Signed in
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                anyOf:
                  - $ref: "#/components/schemas/Firm"
                  - $ref: "#/components/schemas/FirmBasics"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Firm"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm/numbering:
    get:
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm/choices:
    get:
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Client"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}:
    get:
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
          description: Default Response
          content:
            application/json:
              schema:
                anyOf:
                  - $ref: "#/components/schemas/Client"
                  - $ref: "#/components/schemas/ClientBasics"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Client"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /cases:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Case"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /cases/{id}:
    get:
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
          description: Default Response
          content:
            application/json:
              schema:
                anyOf:
                  - $ref: "#/components/schemas/Case"
                  - $ref: "#/components/schemas/CaseBasics"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Case"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /cases/{id}/unbilled:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /sync:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      tags:
        - Signed in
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
          description: Default Response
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /sync/epoch:
    get:
      tags:
        - Signed in
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /events:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /receivables:
    get:
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}:
    get:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/finalize:
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/void:
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/export:
    post:
      tags:
        - Admins only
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/preview:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoice-previews:
    post:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoice-previews/pdf:
    post:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/ledes-gaps:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/line-codes:
    patch:
      tags:
        - Admins only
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/send:
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Sending"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /payments:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /payments/{id}:
    get:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Payment"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/payments:
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Payment"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /payments/{id}/refund:
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invoice"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}/portal-invite:
    post:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /messages:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /messages/unread:
    get:
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}/messages:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Message"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}/messages/read:
    post:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations:
    get:
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/payments/connect:
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Integration"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/{kind}/sync:
    post:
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
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Integration"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/{kind}:
    delete:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/accounting:
    get:
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Accounting"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/accounting/connect:
    post:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/accounting/company:
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Accounting"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/accounting/setup:
    get:
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Accounting"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/accounting/problems:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /integrations/accounting/problems/{id}:
    post:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /invoices/{id}/accounting:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /activity:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /activity/{kind}/{id}:
    get:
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
          description: Default Response
          content:
            application/json:
              schema:
                anyOf:
                  - $ref: "#/components/schemas/TimeEntry"
                  - $ref: "#/components/schemas/Expense"
                  - $ref: "#/components/schemas/Task"
                  - $ref: "#/components/schemas/Event"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/deletion:
    get:
      tags:
        - Signed in
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/deletion-request:
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      tags:
        - Signed in
      security:
        - accessToken: []
      responses:
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/deletion-request/erase-now:
    post:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm/deletion:
    get:
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm/deletion-request:
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm/deletion-request/erase-now:
    post:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}/deletion:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}/deletion-request:
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /deletion-requests:
    get:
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
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /deletion-requests/{id}/approve:
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /deletion-requests/{id}/decline:
    post:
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /me/export:
    get:
      tags:
        - Signed in
      security:
        - accessToken: []
      responses:
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /clients/{id}/export:
    get:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /firm/export-link:
    post:
      tags:
        - Admins only
      security:
        - accessToken: []
      responses:
        "200":
          description: Default Response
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /expenses/{expenseId}/receipts/{receiptId}:
    put:
      tags:
        - Signed in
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
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Expense"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    get:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /webhooks/stripe/{id}:
    post:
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
        2XX:
          description: Default Response
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /set-password/{token}:
    get:
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: token
          required: true
      responses:
        2XX:
          description: Default Response
    post:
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
        2XX:
          description: Default Response
  /forgot-password:
    get:
      tags:
        - Hosted pages
      responses:
        2XX:
          description: Default Response
    post:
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
        2XX:
          description: Default Response
  /integrations/accounting/callback:
    get:
      tags:
        - Hosted pages
      responses:
        2XX:
          description: Default Response
  /firm-export:
    get:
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
        2XX:
          description: Default Response
  /delete-account/user/confirm:
    get:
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
        2XX:
          description: Default Response
    post:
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
        2XX:
          description: Default Response
  /delete-account/user/cancel:
    post:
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
        2XX:
          description: Default Response
  /delete-account/user/close-firm:
    post:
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
        2XX:
          description: Default Response
  /delete-account/user/keep-firm:
    post:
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
        2XX:
          description: Default Response
  /delete-account/user/export:
    get:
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
        2XX:
          description: Default Response
  /delete-account/user/firm-export:
    get:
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
        2XX:
          description: Default Response
  /delete-account/clients/{id}/confirm:
    get:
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
        2XX:
          description: Default Response
    post:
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
        2XX:
          description: Default Response
  /delete-account/clients/{id}/cancel:
    post:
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
        2XX:
          description: Default Response
  /delete-account/clients/{id}/export:
    get:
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
        2XX:
          description: Default Response
  /delete-account:
    get:
      tags:
        - Hosted pages
      responses:
        2XX:
          description: Default Response
    post:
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
        2XX:
          description: Default Response
  /delete-account/sent:
    get:
      tags:
        - Hosted pages
      responses:
        2XX:
          description: Default Response
  /portal/invite/{token}:
    get: &a2
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: token
          required: true
      responses:
        2XX:
          description: Default Response
    post: *a2
  /portal/{clientId}/link:
    post:
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        2XX:
          description: Default Response
    get:
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        2XX:
          description: Default Response
  /portal/{clientId}:
    get:
      tags:
        - Hosted pages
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
        2XX:
          description: Default Response
  /portal/{clientId}/invoices/{id}:
    get:
      tags:
        - Hosted pages
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      responses:
        2XX:
          description: Default Response
  /portal/{clientId}/invoices/{id}/pdf:
    get:
      tags:
        - Hosted pages
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      responses:
        2XX:
          description: Default Response
  /portal/{clientId}/invoices/{id}/pay:
    post:
      tags:
        - Hosted pages
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      responses:
        2XX:
          description: Default Response
  /portal/{clientId}/invoices/{id}/return:
    get:
      tags:
        - Hosted pages
      parameters:
        - schema:
            $ref: "#/components/schemas/IdInput"
          in: path
          name: id
          required: true
      responses:
        2XX:
          description: Default Response
  /portal/{clientId}/messages:
    get:
      tags:
        - Hosted pages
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
        2XX:
          description: Default Response
    post:
      tags:
        - Hosted pages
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
        2XX:
          description: Default Response
  /portal/{clientId}/data:
    get:
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        2XX:
          description: Default Response
  /portal/{clientId}/data/export:
    get:
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        2XX:
          description: Default Response
  /portal/{clientId}/data/deletion:
    get:
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        2XX:
          description: Default Response
    post:
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        2XX:
          description: Default Response
  /portal/{clientId}/data/withdrawal:
    post:
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        2XX:
          description: Default Response
  /portal/{clientId}/sign-out:
    post:
      tags:
        - Hosted pages
      parameters:
        - schema:
            type: string
          in: path
          name: clientId
          required: true
      responses:
        2XX:
          description: Default Response

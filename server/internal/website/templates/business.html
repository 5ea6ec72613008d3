{{define "body"}}
{{template "header" .}}
<main class="container stack">
  {{template "messages" .}}
  <div class="columns">
    <form class="stack" method="post" action="/business" data-confirm-discard>
      <section class="card stack">
        <div class="stack tight"><h2>Details</h2><p class="muted">These appear on invoices and estimates.</p></div>
        {{template "input" makeMap "Form" .Form "Name" "name" "Label" "Business name"}}
        {{template "textarea" makeMap "Form" .Form "Name" "address" "Label" "Address" "IsOptional" true}}
        <div class="grid">
          {{template "input" makeMap "Form" .Form "Name" "phone" "Label" "Phone" "Type" "tel" "IsOptional" true}}
          {{template "input" makeMap "Form" .Form "Name" "email" "Label" "Email" "Type" "email" "IsOptional" true}}
        </div>
        {{template "input" makeMap "Form" .Form "Name" "licenceNumber" "Label" "Licence number" "IsOptional" true}}
      </section>
      <section class="card stack">
        <h2>Region</h2>
        {{template "region-fields" makeMap "Form" .Form "Timezones" .Data.Timezones "IsCurrencyFixed" .Data.IsCurrencyFixed}}
      </section>
      <section class="card stack">
        <h2>Invoices</h2>
        <div class="grid">
          {{template "input" makeMap "Form" .Form "Name" "defaultTaxRate" "Label" "Tax rate (%)" "InputMode" "decimal" "Hint" "From 0 to 30. New invoices start with it."}}
          {{template "input" makeMap "Form" .Form "Name" "paymentTermsDays" "Label" "Payment terms (days)" "InputMode" "numeric" "Hint" "0 means due on receipt."}}
        </div>
        {{template "textarea" makeMap "Form" .Form "Name" "paymentInstructions" "Label" "Payment instructions" "IsOptional" true "Hint" "How clients pay you, such as bank details or who to make checks out to."}}
        {{template "input" makeMap "Form" .Form "Name" "nextInvoiceNumber" "Label" "Next invoice number" "InputMode" "numeric" "Hint" "Raise it to carry on from your old system. It can't go back down."}}
        <input type="hidden" name="shownInvoiceNumber" value="{{.Form.Get "shownInvoiceNumber"}}">
      </section>
      <section class="card stack">
        <h2>Reminders</h2>
        {{if not .Data.IsMailConfigured}}{{template "warning" "This server doesn't send email, so no reminders go out until a mail server is set up."}}{{end}}
        <div>
          {{template "checkbox" makeMap "Form" .Form "Name" "overdueRemindersEnabled" "Label" "Overdue invoices" "Hint" "Email clients when an invoice is past its due date."}}
          {{template "checkbox" makeMap "Form" .Form "Name" "visitRemindersEnabled" "Label" "Upcoming visits" "Hint" "Email clients the day before a job."}}
        </div>
      </section>
      <section class="card stack">
        <h2>Card payments</h2>
        {{if not .Data.IsCardGatewayConfigured}}{{template "warning" "This server has no card gateway, so cards can't be taken until one is set up."}}{{end}}
        {{template "checkbox" makeMap "Form" .Form "Name" "cardAcceptanceEnabled" "Label" "Accept contactless cards" "Hint" "Choose who can take them on the Team page."}}
        {{template "input" makeMap "Form" .Form "Name" "paymentAccountId" "Label" "Payment account ID" "IsOptional" true "IsDisabled" (not .Session.IsOwner) "Hint" "From your payment provider. Only an owner can change it."}}
      </section>
      <div class="actions save-bar"><button class="button">Save changes</button></div>
    </form>
    <form class="card stack" method="post" action="/business/logo" enctype="multipart/form-data">
      <h2>Logo</h2>
      {{if .Data.HasLogo}}<img class="logo" src="/business/logo" alt="Your logo">{{end}}
      {{template "file" makeMap "Form" .Form "Name" "logo" "Label" "Image" "Accept" "image/png,image/jpeg" "MaxMegabytes" 15 "Hint" "PNG or JPEG, up to 15 MB. It appears on invoices and estimates."}}
      <div class="actions">
        <button class="button secondary">Upload logo</button>
        {{if .Data.HasLogo}}<button class="button plain" formaction="/business/logo/remove" formnovalidate>Remove logo</button>{{end}}
      </div>
    </form>
  </div>
</main>
{{end}}

/** Plain selectors and tables only, so that mail programs and print dialogs draw it too. */
export const RECEIPT_CSS = `
body{margin:0;padding:16px 12px 32px;background:#f2f3f5;color:#111214;font:15px/1.4 -apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere}
.sheet{box-sizing:border-box;max-width:420px;margin:0 auto 12px;padding:24px 20px;background:#fff;border:1px solid #e0e0e0;border-radius:14px}
h1{margin:0 0 4px;font-size:24px;font-weight:800;line-height:1.2}
h2{margin:0;font-size:18px}
p{margin:0}
.centre{text-align:center}
.muted,.note,th{color:#4b5563}
.note{font-size:13px;font-weight:400}
.block{margin-top:14px;padding-top:14px;border-top:1px solid #e0e0e0}
.marks{margin-bottom:12px}
.mark{display:inline-block;margin:0 3px;padding:2px 12px;border:1px solid #92400e;border-radius:12px;background:#fef3c7;color:#92400e;font-size:13px;font-weight:700;letter-spacing:.05em}
table{width:100%;border-collapse:collapse;font-variant-numeric:tabular-nums}
td,th{padding:3px 0;text-align:left;vertical-align:top}
th{font-size:11px;letter-spacing:.05em;text-transform:uppercase}
.figure{padding-left:12px;text-align:right;white-space:nowrap}
.total td{font-size:20px;font-weight:800}
.qr{display:block;width:200px;height:200px;margin:12px auto 4px;border-radius:8px;image-rendering:pixelated}
.code{margin-bottom:12px;font:700 18px ui-monospace,Menlo,Consolas,monospace;letter-spacing:.12em}
.stamp{display:inline-block;width:22px;height:22px;margin:0 3px;border:2px solid #0a7ea4;border-radius:50%}
.earned{background:#0a7ea4}
.reward{margin-top:12px;padding:8px 12px;border-radius:8px;background:#dcfce7;color:#166534;font-weight:700}
@media screen and (prefers-color-scheme:dark){
body{background:#111214;color:#ecedee}
.sheet{background:#1e2022}
.sheet,.block{border-color:#424446}
.muted,.note,th{color:#9ca3af}
}
@media print{body{padding:0;background:none}.sheet{padding:8px;border:0}.sheet+.sheet{break-before:page}}
`;
